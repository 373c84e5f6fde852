import { button, expect, sheet } from './app.js';

export const finished = (page) => expect(page.locator('[aria-busy=true]')).toHaveCount(0);

/** Holds something down until its menu opens, and chooses from that. */
export async function holdAndChoose(target, action) {
  const page = target.page();
  await expect(button(page, 'Close')).toHaveCount(0);
  await target.hover();
  await page.mouse.down();
  await expect(button(sheet(page), action)).toBeVisible();
  await page.mouse.up();
  await button(sheet(page), action).click();
}

/** Answers the picker that a button opens with a file. */
export async function pickWith(page, label, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles(file);
}

/** The address of the page that a click opens. */
export async function pageOpenedBy(link) {
  const [opened] = await Promise.all([link.page().context().waitForEvent('page'), link.click()]);
  const address = opened.url();
  await opened.close();
  return address;
}
