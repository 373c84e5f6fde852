import { button, expect, field, inspect, tab, test, text } from '../support/app.js';
import { SMALL_PHONE_VIEWPORT } from '../support/browser.js';
import { addDeck, READY, writtenSlides } from '../support/decks.js';
import { uniqueWord } from '../support/stack.js';
import { standIn } from '../support/standIn.js';

async function expectAboveTabBar(page, locator) {
  const elementBox = await locator.boundingBox();
  const raisedTabBox = await tab(page, 'Agents').boundingBox();
  expect(elementBox.y + elementBox.height).toBeLessThanOrEqual(raisedTabBox.y);
}

test.beforeEach(({ app }) => app.setViewportSize(SMALL_PHONE_VIEWPORT));

test('an agent search without results shows its action above the tab bar', async ({ app }) => {
  await app.goto('/agents');
  await field(app, 'Search agents').fill(uniqueWord());
  await expectAboveTabBar(app, button(app, 'Show all agents'));
});

test('an empty Mine list shows its action above the tab bar', async ({ app }) => {
  await app.goto('/agents');
  await tab(app, 'Mine').click();
  await expectAboveTabBar(app, button(app, 'Make your first agent'));
});

test('an offline agent search shows its message above the tab bar', async ({ app }) => {
  await app.goto('/agents');
  await expect(field(app, 'Search agents')).toBeVisible();
  await app.context().setOffline(true);
  await expect(text(app, 'You are offline.')).toBeVisible();
  await field(app, 'Search agents').fill(uniqueWord());
  await expectAboveTabBar(app, text(app, 'It will load when you are back online.'));
});

test('a failed picture search shows its error inside the viewport', async ({ app, member }) => {
  const deck = await addDeck(member, writtenSlides(5), READY);
  await standIn.script('search', { results: [] });
  await app.goto(`/slides/${deck.id}`);
  await button(app, 'Search').click();
  await expect(app.getByRole('alert')).toContainText('No usable picture was found');
  await expect(app.getByRole('alert')).toBeInViewport({ ratio: 0.5 });
  await inspect(app, 'slides-swap-error-small');
});
