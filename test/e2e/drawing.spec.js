import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { button, expect, field, heading, inspect, radio, sheet, test, text } from '../support/app.js';
import { lapseLeases } from '../support/database.js';
import { draw, untilAskedFor } from '../support/drawings.js';
import { afterJob, dataOf, restartBackend } from '../support/stack.js';
import { DOWN, standIn } from '../support/standIn.js';

const PROMPT = '灯塔 at dawn: <mist> & gulls';

const pictures = (page) => button(page, /^Open picture/);
const drawingsOf = (member) => dataOf(member.client.from('image_gens').select());

async function downloadBy(page, control) {
  const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
  const { width, height } = PNG.sync.read(readFileSync(await file.path()));
  return { name: file.suggestedFilename(), width, height };
}

test('a prompt becomes a grid of pictures to open, save and share', async ({ app }) => {
  await standIn.script('image', {}, { hold: 'second' });
  await app.goto('/create');
  await button(app, /^Drawing/).click();
  await expect(field(app, 'Prompt')).toBeVisible();
  await inspect(app, 'drawing-form-empty');
  await button(app, 'Generate').click();
  await expect(text(app, 'Fill this in.')).toBeVisible();
  await field(app, 'Prompt').fill(PROMPT);
  await app.getByLabel('Aspect ratio').selectOption('3:4');
  await radio(app, '3').click();
  await button(app, 'Generate').click();

  await expect(text(app, 'Drawing picture 2 of 3…')).toBeVisible();
  await expect(pictures(app)).toHaveCount(1);
  await inspect(app, 'drawing-working');
  await standIn.release('second');
  await expect(pictures(app)).toHaveCount(3);
  await inspect(app, 'drawing');

  await button(app, 'Open picture 2').click();
  await inspect(app, 'drawing-full-view');
  const saved = await downloadBy(app, button(sheet(app), 'Save'));
  expect(saved).toEqual({ name: '灯塔 at dawn mist & gulls 2.png', width: 768, height: 1024 });
  await button(sheet(app), 'Close').click();

  await app.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [{ name, type }] }) => (window.sharedFile = { name, type });
  });
  await button(app, 'Share picture 3').click();
  await expect
    .poll(() => app.evaluate(() => window.sharedFile))
    .toEqual({ name: '灯塔 at dawn mist & gulls 3.png', type: 'image/png' });
  await button(app, 'Back').click();
  await expect(field(app, 'Prompt')).toHaveValue(PROMPT);
});

test('after a failure the finished pictures stay, and Retry draws only the rest', async ({ app, member }) => {
  await standIn.script('image', {}, {}, DOWN, DOWN, DOWN);
  const { id } = await draw(member, { count: 4, ratio: '16:9' });
  await app.goto(`/drawings/${id}`);
  await expect(text(app, '2 of 4 done.')).toBeVisible();
  await expect(pictures(app)).toHaveCount(2);
  await inspect(app, 'drawing-partly');
  await button(app, 'Retry').click();
  await expect(pictures(app)).toHaveCount(4);
  expect(await standIn.requests('image')).toHaveLength(7);
});

test('a refusal stores nothing, the prompt is kept, and a lost reply makes no second drawing', async ({
  app,
  member,
}) => {
  await standIn.script('ai', { object: { refused: true } });
  await app.goto('/new-drawing');
  await field(app, 'Prompt').fill(PROMPT);
  await button(app, 'Generate').click();
  await expect(text(app, "This request can't be completed")).toBeVisible();
  await inspect(app, 'drawing-form-refused');
  expect(await drawingsOf(member)).toEqual([]);
  await app.context().setOffline(true);
  await expect(button(app, 'Generate')).toBeDisabled();
  await inspect(app, 'drawing-form-offline');
  await app.context().setOffline(false);

  await app.reload();
  await app.route('**/functions/v1/drawing', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(app, 'Generate').click();
  await button(app, 'Retry').click();
  await expect(pictures(app)).toHaveCount(1);
  await inspect(app, 'drawing-single');
  expect(await drawingsOf(member)).toMatchObject([{ prompt: PROMPT }]);
});

test('a saved picture opens and saves again without the backend', async ({ app, member }) => {
  const { id } = await draw(member, { count: 2 });
  await afterJob('image_gens', id);
  await app.goto(`/drawings/${id}`);
  await downloadBy(app, button(app, 'Save picture 1'));
  await app.waitForFunction(() => localStorage.getItem('castlark:v1:cache')?.includes('lighthouse'));

  await app.route(/\/(rest|storage)\/v1\//, (route) => route.abort());
  await app.reload();
  await expect(text(app, 'Castlark cannot be reached.')).toHaveCount(2);
  await inspect(app, 'drawing-error');
  await app.context().setOffline(true);
  await expect(button(app, 'Save picture 2')).toBeDisabled();
  await expect(app.getByAltText('Picture 1')).toHaveJSProperty('naturalWidth', 1024);
  await inspect(app, 'drawing-offline');
  expect(await downloadBy(app, button(app, 'Save picture 1'))).toMatchObject({ width: 1024 });
});

test('the open screen revives a drawing that a restart interrupted, and notices its deletion', async ({
  app,
  member,
}) => {
  await standIn.script('image', {}, { hold: 'never' });
  const { id } = await draw(member, { count: 2 });
  await untilAskedFor(2);
  await restartBackend();
  await lapseLeases();
  await app.goto(`/drawings/${id}`);
  await expect(pictures(app)).toHaveCount(2);

  await dataOf(member.client.from('image_gens').delete().eq('id', id));
  await app.reload();
  await expect(heading(app, 'This no longer exists')).toBeVisible();
  await inspect(app, 'drawing-gone');
});
