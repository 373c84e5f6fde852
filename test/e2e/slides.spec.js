import { readFileSync } from 'node:fs';
import { readPdf } from '../../supabase/functions/analysis-step/readers/pdf.js';
import { button, expect, field, heading, inspect, radio, sheet, test, text } from '../support/app.js';
import { addDeck, readPptx, READY, writtenSlides } from '../support/decks.js';
import { selectFile } from '../support/files.js';
import { newId } from '../support/stack.js';
import { DOWN, modelRequests, standIn } from '../support/standIn.js';

const LAUNCH = ['Lark One', 'The problem', 'The product', 'Features', 'Price', 'Rivals', 'Dates', 'Thank you'].map(
  (title) => ({ title, bullets: [`What to know: ${title}`, 'Why it matters'], scene: title.toLowerCase() }),
);

const row = (page, number, title) => button(page, `Edit Slide ${number}: ${title}`);
const slide = (page, title) => page.getByRole('img', { name: title });

async function drag(page, name, onto) {
  const centreOf = async (each) => {
    const { x, y, width, height } = await page.getByTestId(`handle of ${each}`).boundingBox();
    return [x + width / 2, y + height / 2];
  };
  // A list takes no drag until it has measured its rows. Once it does, it fades the other rows.
  await expect(async () => {
    await page.mouse.up();
    await page.getByTestId(`handle of ${name}`).hover();
    await page.mouse.down();
    await expect(page.locator('[style*="opacity: 0.5"]').getByTestId(`handle of ${onto}`)).toBeVisible({
      timeout: 2000,
    });
  }).toPass();
  const target = await centreOf(onto);
  await page.mouse.move(...target, { steps: 20 });
  await expect.poll(async () => Math.abs((await centreOf(onto))[1] - target[1])).toBeGreaterThan(60);
  await page.mouse.up();
}

async function download(page, action = 'Save') {
  const [file] = await Promise.all([page.waitForEvent('download'), button(sheet(page), action).click()]);
  return { name: file.suggestedFilename(), bytes: new Uint8Array(readFileSync(await file.path())) };
}

async function ask(page, request) {
  await page.goto('/slides');
  await field(page, 'Request').fill(request);
  await button(page, 'Next').click();
}

test('an edited outline is exported as a PPT of 8 slides in the edited order @check-09', async ({ app }) => {
  await standIn.script('ai', { object: { slides: LAUNCH }, hold: 'outline' });
  await standIn.script('search', { hold: 'pictures' });
  await ask(app, 'product launch, 8 pages');
  await expect(field(app, 'Pages')).toHaveValue('8');
  await field(app, 'Audience').fill('Retail partners');
  await radio(app, 'Product launch').click();
  await inspect(app, 'slides-options');
  await button(app, 'Write outline').click();
  await expect(text(app, 'Writing the outline')).toBeVisible();
  await inspect(app, 'slides-writing');
  await standIn.release('outline');

  await drag(app, 'Slide 5', 'Slide 2');
  await expect(row(app, 2, 'Price')).toBeVisible();
  await inspect(app, 'slides-outline');
  await row(app, 2, 'Price').click();
  await field(app, 'Title').fill('Price <€99 & "fair"');
  await drag(app, 'Bullet 2', 'Bullet 1');
  await expect(field(app, 'Bullet 1')).toHaveValue('Why it matters');
  await button(app, 'Delete Bullet 2').click();
  await button(app, 'Add a bullet').click();
  await field(app, 'Bullet 2').fill('首发价 99 欧元');
  await inspect(app, 'slides-edit');
  await button(app, 'Done').click();
  await row(app, 6, 'Rivals').click();
  await button(app, 'Delete slide').click();
  await button(app, 'Add a slide').click();
  await field(app, 'Title').fill('Questions');
  await button(app, 'Done').click();
  await button(app, 'Move Slide 8 up').click();
  await button(app, 'Next').click();

  await expect(radio(app, 'Spotlight, Suggested: Product launch')).toBeChecked();
  await inspect(app, 'slides-templates');
  await button(app, 'Make slides').click();
  await expect(button(app, 'Export')).toBeDisabled();
  await inspect(app, 'slides-rendering');
  await standIn.release('pictures');
  await button(app, 'Export').click();
  await inspect(app, 'slides-export');

  const { name, bytes } = await download(app);
  const slides = readPptx(bytes);
  expect(name).toBe('Lark One.pptx');
  expect(slides.map(({ title }) => title)).toEqual([
    'Lark One',
    'Price <€99 & "fair"',
    'The problem',
    'The product',
    'Features',
    'Dates',
    'Questions',
    'Thank you',
  ]);
  expect(slides[1]).toMatchObject({ bullets: ['Why it matters', '首发价 99 欧元'], pictures: 1 });
});

test('a brief says what is wrong, and survives a restart, a refusal and a failure', async ({ app }) => {
  await app.goto('/slides');
  await expect(field(app, 'Request')).toBeVisible();
  await inspect(app, 'slides-topic');
  await button(app, 'Next').click();
  await expect(text(app, 'Say what the deck is about')).toBeVisible();
  await ask(app, 'tides in 40 pages');
  await expect(text(app, 'Enter a whole number from 5 to 30.')).toBeVisible();
  await expect(button(app, 'Write outline')).toBeDisabled();
  await field(app, 'Pages').fill('6');

  await standIn.script('ai', { object: { refused: true } }, DOWN);
  await app.reload();
  await button(app, 'Write outline').click();
  await expect(text(app, "This request can't be completed")).toBeVisible();
  await button(app, 'Write outline').click();
  await expect(button(app, 'Retry')).toBeVisible();
  await inspect(app, 'slides-error');
  await button(app, 'Retry').click();
  await expect(text(app, '6/30')).toBeVisible();
  await app.goto('/slides');
  await expect(field(app, 'Request')).toHaveValue('');
});

test('a guest is sent to Sign-in, and a deleted deck says so', async ({ app, device }) => {
  const guest = await device();
  await ask(guest, 'tides');
  await button(guest, 'Write outline').click();
  await expect(guest).toHaveURL(/sign-in/);
  await app.goto(`/slides/${newId()}`);
  await expect(heading(app, /no longer/)).toBeVisible();
});

test('a deck is made from a document alone', async ({ app }) => {
  await app.goto('/slides');
  await selectFile(button(app, 'Upload a document'), {
    name: 'sales.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Lantern sales doubled.'),
  });
  await expect(text(app, 'sales.txt')).toBeVisible();
  await inspect(app, 'slides-document');
  await button(app, 'Next').click();
  await button(app, 'Write outline').click();
  await expect(row(app, 1, 'Sample deck')).toBeVisible();
  expect((await modelRequests()).at(-1).messages[1].content).toContain('Lantern sales doubled.');
});

test('outline edits outlast going offline and a restart, and a deletion can be undone', async ({ app, member }) => {
  await app.goto(`/slides/${(await addDeck(member, writtenSlides(6))).id}`);
  await row(app, 2, 'Point 2').click();
  await button(app, 'Delete slide').click();
  await row(app, 2, 'Point 3').click();
  await expect(button(app, 'Delete slide')).toBeDisabled();
  await button(app, 'Done').click();
  await button(app, 'Undo').click();

  await app.context().setOffline(true);
  await button(app, 'Add a slide').click();
  await button(app, 'Done').click();
  await button(app, 'Next').click();
  await expect(text(sheet(app), 'Fill this in.')).toBeVisible();
  await field(app, 'Title').fill('Written offline');
  await button(app, 'Done').click();
  await button(app, 'Next').click();
  await expect(button(app, 'Retry')).toBeVisible();
  await inspect(app, 'slides-outline-offline');

  await app.context().setOffline(false);
  await app.reload();
  await expect(row(app, 7, 'Written offline')).toBeVisible();
  await button(app, 'Next').click();
  await radio(app, 'Confetti').click();
  await app.reload();
  await expect(radio(app, 'Confetti')).toBeChecked();
});

test('the preview pages, swaps pictures, and exports a PDF that follows each change', async ({ app, member }) => {
  const chinese = { title: '季度回顾 <2027> & “计划”', bullets: ['营收增长 32%', 'Łódź office'], scene: 'lanterns' };
  await app.goto(`/slides/${(await addDeck(member, LAUNCH.slice(0, 5).with(1, chinese), READY)).id}`);
  await expect(text(app, '5 slides did not get a picture.')).toBeVisible();
  await inspect(app, 'slides-unpictured');
  await button(app, 'Retry').click();
  await button(app, 'Next slide').click();
  await expect(field(app, 'Picture')).toHaveValue('lanterns');
  await expect(slide(app, chinese.title)).toBeInViewport({ ratio: 0.99 });
  await expect(app.getByRole('link', { name: /^Source/ })).toBeVisible();
  await inspect(app, 'slides-preview');

  async function secondPdfPage(action) {
    await button(app, 'Export').click();
    await radio(app, /^PDF/).click();
    const { texts } = await readPdf((await download(app, action)).bytes, 1);
    await button(app, 'Close').click();
    return texts[0].replace(/\s/g, '');
  }
  const words = [chinese.title, ...chinese.bullets, 2].join('').replace(/\s/g, '');
  expect(await secondPdfPage()).toContain(`${words}Picture:`);

  await standIn.script('search', { results: [] });
  await button(app, 'Search').click();
  await expect(text(app, 'No usable picture was found')).toBeVisible();
  await inspect(app, 'slides-swap-error');
  await button(app, 'Generate').click();
  await expect(app.getByRole('link', { name: /^Source/ })).toBeHidden();
  expect(await secondPdfPage()).toBe(words);

  await app.context().setOffline(true);
  expect(await secondPdfPage('Share')).toBe(words);
  await slide(app, chinese.title).hover();
  await app.mouse.wheel(300, 0);
  await expect(text(app, 'Slide 3 of 5')).toBeVisible();
  await inspect(app, 'slides-preview-offline');
});

test('a PDF that would lack a character says which, and where', async ({ app, member }) => {
  await app.goto(`/slides/${(await addDeck(member, [...writtenSlides(4), { title: 'Parrots 🦜' }], READY)).id}`);
  await button(app, 'Export').click();
  await radio(app, /^PDF/).click();
  await button(app, 'Save').click();
  await expect(text(app, 'A PDF cannot show 🦜 on slide 5.')).toBeVisible();
  await inspect(app, 'slides-unprintable');
});
