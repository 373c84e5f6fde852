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

/** The address of the page that a click opens. */
export async function pageOpenedBy(link) {
  const [opened] = await Promise.all([link.page().context().waitForEvent('page'), link.click()]);
  const address = opened.url();
  await opened.close();
  return address;
}
