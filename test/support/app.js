// What every browser test starts from: `test`, with a signed-in `app`, and ways to find and check what is on screen.
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { PHONE, signedInAs, SMALL_PHONE_VIEWPORT } from './browser.js';
import { newMember } from './stack.js';
import { standIn } from './standIn.js';

export { expect };

// The browser and supabase-js log each refused or failed request, which tests cause on purpose.
const NETWORK_LOG = /^(Failed to load resource|TypeError: Failed to fetch)/;

// A DOMException has an empty stack.
const formatError = (error) => error.stack || `${error.name}: ${error.message}`;

export const test = base.extend({
  /** `device(member?)` gives a page on a new phone, signed in or as a guest. Any console error fails the test. */
  async device({ browser }, provide) {
    const contexts = [];
    const errors = [];
    await standIn.reset();
    await provide(async (member) => {
      const context = await browser.newContext({ ...PHONE, storageState: member && signedInAs(member) });
      contexts.push(context);
      context.on('weberror', (event) => errors.push(formatError(event.error())));
      context.on(
        'console',
        (line) => line.type() === 'error' && !NETWORK_LOG.test(line.text()) && errors.push(line.text()),
      );
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  member: async ({}, provide) => provide(await newMember()),
  app: async ({ device, member }, provide) => provide(await device(member)),
});

// Screens under the top one stay in the page, hidden.
const shown = (locator) => locator.filter({ visible: true });
const byRole = (role) => (within, name) => within.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const tab = byRole('tab');
export const radio = byRole('radio');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const text = (within, words) => shown(within.getByText(words));
export const sheet = (page) => page.getByRole('dialog').last();

export async function send(page, message) {
  await field(page, 'Message').fill(message);
  await button(page, 'Send').click();
}

const SIZES = [SMALL_PHONE_VIEWPORT, { width: 1280, height: 800 }, PHONE.viewport];

/** Checks the screen with axe. With SCREENS=1, also saves it in .local/screens/ at each size, to be looked at. */
export async function inspect(page, name) {
  await page.waitForFunction(() =>
    document.getAnimations().every((each) => each.playState !== 'running' || each.effect.getTiming().iterations > 1),
  );
  for (const size of process.env.SCREENS ? SIZES : []) {
    await page.setViewportSize(size);
    await page.waitForTimeout(300);
    await page.screenshot({ path: `.local/screens/${size.width}/${name}.png` });
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(serious.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].failureSummary} ${nodes[0].html}`))
    .toEqual([]);
}
