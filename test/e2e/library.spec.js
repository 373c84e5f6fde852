import { button, expect, heading, inspect, radio, sheet, tab, test, text } from '../support/app.js';
import { addDrawings, fillLibrary } from '../support/belongings.js';
import { bucketsHolding } from '../support/database.js';
import { addDeck } from '../support/decks.js';
import { draw } from '../support/drawings.js';
import { makeSong } from '../support/songs.js';
import { standIn } from '../support/standIn.js';

const TITLES = {
  Documents: 'Ferry report.txt',
  Decks: 'Point 1',
  Images: 'A lighthouse at dawn',
  Songs: 'Night Train',
  Writings: 'Platform team, week 2',
};

const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}\\b`) });

test('an empty Library leads to the hub, whose tiles each open their tool', async ({ app }) => {
  await app.goto('/library');
  await expect(heading(app, 'Nothing here yet')).toBeVisible();
  await inspect(app, 'library-empty');
  await button(app, 'Create something').click();
  await inspect(app, 'hub');
  for (const tool of ['Writing', 'Slides', 'Drawing', 'Music', 'File Analysis', 'Document Search']) {
    await row(app, tool).click();
    await expect(heading(app, new RegExp(tool, 'i'))).toBeVisible();
    await button(app, 'Back').click();
  }
});

test('the Library filters and opens each kind, and deletes an item with its files', async ({ app, member }) => {
  const ids = Object.values(await fillLibrary(member)).map(({ id }) => id);
  await app.goto('/library');
  await expect(button(app, /^Delete/)).toHaveCount(5);
  await inspect(app, 'library');
  for (const [index, [filter, title]] of Object.entries(TITLES).entries()) {
    await radio(app, filter).click();
    await expect(button(app, /^Delete/)).toHaveCount(1);
    await row(app, title).click();
    await expect(app).toHaveURL(new RegExp(ids[index]));
    await app.goBack();
  }

  await radio(app, 'All').click();
  await button(app, 'Delete Night Train').click();
  await inspect(app, 'library-delete');
  await button(sheet(app), 'Delete').click();
  await expect(app.getByRole('dialog')).toHaveCount(0);
  await expect(button(app, /^Delete/)).toHaveCount(4);
  expect(new Set(await bucketsHolding(member))).toEqual(new Set(['decks', 'drawings', 'files']));
});

test('rows follow their jobs, and further pages load as one scrolls', async ({ app, member }) => {
  await addDrawings(member, 70);
  await addDrawings(member, 1, { prompt: 'A harbour at night', status: 'failed', error: 'timed_out' });
  await addDeck(member);
  await standIn.script('image', {}, { hold: 'second' });
  await draw(member, { count: 2 });
  await app.goto('/library');
  await expect(row(app, TITLES.Images)).toContainText('In progress · 50%');
  await expect(row(app, TITLES.Decks)).toContainText('Not finished yet');
  await expect(row(app, 'A harbour')).toContainText('Failed: This took too long');
  await inspect(app, 'library-jobs');
  await standIn.release('second');
  await expect(row(app, TITLES.Images)).not.toContainText('In progress');

  await app.mouse.move(200, 400);
  await expect(async () => {
    await app.mouse.wheel(0, 3000);
    await expect(text(app, 'Drawing 70')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('without the backend the Library is as it was, and a downloaded song plays', async ({ app, member }) => {
  await makeSong(member);
  await app.goto('/library');
  await row(app, TITLES.Songs).click();
  await Promise.all([app.waitForEvent('download'), button(app, 'Download MP3').click()]);
  await app.waitForFunction(() => localStorage.getItem('castlark:v1:cache')?.includes('Carry me far'));

  await app.route(/\/(rest|storage|functions)\/v1\//, (route) => route.abort());
  await app.reload();
  await button(app, 'Back').click();
  await app.context().setOffline(true);
  await tab(app, 'Library').click();
  await expect(row(app, TITLES.Songs)).toContainText('Downloaded');
  await radio(app, 'Songs').click();
  await inspect(app, 'library-offline');
  await row(app, TITLES.Songs).click();
  await button(app, 'Play').click();
  await expect(text(app, '0:01')).toBeVisible();
});
