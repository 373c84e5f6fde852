import { writeFile } from 'node:fs/promises';
import { utils, write } from 'xlsx';
import { button, expect, field, heading, inspect, send, tab, test, text } from '../support/app.js';
import { addFile, ANALYSIS, chooseFile, selectFile } from '../support/files.js';
import { pdfOf, pictures, recordingOf, silence, tone } from '../support/sampleFiles.js';
import { dataOf, newId } from '../support/stack.js';
import { DOWN, modelRequests, standIn } from '../support/standIn.js';

// Playwright copies the body of each intercepted request, which slows a multi-part upload.
const INTERCEPTED_UPLOAD_TIMEOUT_MS = 90_000;

const filesOf = (member) => dataOf(member.client.from('file_assets').select());
const getPlaybackSeconds = (page) => page.locator('video').evaluate((player) => player.currentTime);

// Call this before pausing: a pause during the seek rejects the browser's play() promise, which expo-video discards.
async function expectPlaybackFrom(page, startSeconds) {
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(startSeconds + 1);
}

async function upload(page, name, content) {
  await page.goto('/new-file');
  await chooseFile(button(page, 'Choose a file'), name, content);
}

test('a 10-minute MP3 gets an intro, a mind map, key points and timed subtitles @check-07', async ({ app }) => {
  await standIn.script('speech', {}, { hold: 'speech' });
  await standIn.script('ai', { object: ANALYSIS });
  await upload(app, '会议 recording.MP3', await recordingOf('mp3', tone(600)));
  await expect(app.getByRole('progressbar', { name: /Transcribing… \d\d%/ })).toBeVisible();
  await inspect(app, 'file-working');
  await app.reload();
  await standIn.release('speech');

  await expect(app.getByRole('tab')).toHaveText(['Intro', 'Mind map', 'Key points', 'Subtitles']);
  await expect(text(app, ANALYSIS.intro)).toBeInViewport();
  await tab(app, 'Mind map').click();
  await expect(text(app, 'Electric boats')).toBeInViewport({ ratio: 1 });
  await inspect(app, 'file-mind-map');
  await tab(app, 'Key points').click();
  await expect(text(app, ANALYSIS.keyPoints[0])).toBeInViewport();
  await tab(app, 'Subtitles').click();
  await button(app, /^0:24 ?Sample subtitle/).click();
  await expect(button(app, /^0:24/)).toHaveAttribute('aria-current', 'true');
  await expectPlaybackFrom(app, 24);
  await button(app, 'Pause').click();
  await expect(button(app, 'Play')).toBeVisible();
  expect(await getPlaybackSeconds(app)).toBeGreaterThanOrEqual(24);
  await inspect(app, 'file-subtitles');
});

test('a text of 1,200,000 characters is rejected with the length message @check-08', async ({ app, member }) => {
  await upload(app, 'long.txt', 'Twelve chars'.repeat(100_000));
  await expect(app.getByRole('alert')).toContainText('Document too long (max 1,000,000 characters)');
  await inspect(app, 'file-new-refused');
  await chooseFile(button(app, 'Choose a file'), 'slides.key', 'bytes');
  await expect(app.getByRole('alert')).toContainText('This format is not supported');
  expect(await filesOf(member)).toEqual([]);
});

test('a spreadsheet and a GBK text are read on the device, and one can ask about them', async ({ app }) => {
  const book = utils.book_new(utils.aoa_to_sheet([['Share', { t: 'n', v: 0.125, z: '0.0%' }]]), 'Fares');
  await upload(app, 'fares.xlsx', write(book, { type: 'buffer' }));
  await tab(app, 'Original').click();
  await expect(text(app, '12.5%')).toBeVisible();

  await upload(app, '名单.txt', Buffer.from('d5c5c8fdd7a1d4dab1b1bea9', 'hex'));
  await expect(app.getByRole('tab')).toHaveText(['Original', 'Intro', 'Mind map', 'Key points']);
  await button(app, 'Ask about this file').click();
  await send(app, '张三住在哪里？');
  await expect(text(app, 'Sample answer')).toBeVisible();
  expect(JSON.stringify((await modelRequests()).at(-1))).toContain('张三住在北京');
});

test('a long original mounts only what is in view, scrolls to its end, and its analysis opens offline', async ({
  app,
  member,
}) => {
  const lines = Array.from({ length: 2500 }, (unused, day) => `On day ${day} the ferry left the harbour on time.\n`);
  await standIn.script('ai', { when: '"file_analysis"', object: ANALYSIS });
  await app.goto(`/files/${(await addFile(member, lines.join(''), 'Harbour ferry log.txt')).id}`);
  await expect(text(app, ANALYSIS.intro)).toBeVisible();
  await app.context().setOffline(true);
  await inspect(app, 'file-intro-offline');
  await tab(app, 'Original').click();
  await expect(heading(app, 'Not on this device yet')).toBeVisible();
  await app.context().setOffline(false);
  await expect(text(app, 'On day 0 ')).toBeInViewport();
  await inspect(app, 'file-original');

  await app.mouse.move(200, 400);
  await expect(async () => {
    await app.mouse.wheel(0, 1_000_000);
    await expect(text(app, 'On day 2499 ')).toBeInViewport({ timeout: 300 });
  }).toPass();
  expect(await text(app, 'the ferry left').count()).toBeLessThan(20);
});

test('a broken upload says why, and goes on from where it stopped, even after the app was closed', async ({
  app,
  member,
}) => {
  test.slow();
  const wavPath = test.info().outputPath('talk.wav');
  await writeFile(wavPath, await recordingOf('wav', tone(220, 44100)));
  const sent = [];
  let dropping = true;
  await app.route('**/storage/v1/object/files/**', (route) => {
    const part = route.request().url().at(-1);
    if (dropping && part === '3') return route.abort();
    sent.push(part);
    return route.continue();
  });
  await app.goto('/new-file');
  await selectFile(button(app, 'Choose a file'), wavPath);
  await expect(app.getByRole('alert')).toContainText('cannot be reached', { timeout: INTERCEPTED_UPLOAD_TIMEOUT_MS });
  await expect.poll(() => filesOf(member)).toMatchObject([{ status: 'failed', progress: 0.75 }]);
  await inspect(app, 'file-failed');

  dropping = false;
  await app.reload();
  await chooseFile(button(app, 'Retry'), 'talk.wav', 'something else');
  await expect(app.getByRole('alert')).toContainText('a different file');
  await selectFile(button(app, 'Retry'), wavPath);
  await expect(button(app, 'Play')).toBeVisible({ timeout: INTERCEPTED_UPLOAD_TIMEOUT_MS });
  expect(sent.sort()).toEqual(['0', '1', '2', '3']);

  await app.reload();
  await expect(button(app, 'Download to play (19 MB)')).toBeVisible();
  await tab(app, 'Subtitles').click();
  await button(app, /^0:24/).click();
  await expectPlaybackFrom(app, 24);
  await button(app, 'Pause').click();
  await expect(button(app, 'Play')).toBeVisible();
  expect(await getPlaybackSeconds(app)).toBeGreaterThanOrEqual(24);
  expect(await app.locator('video').evaluate((player) => player.duration)).toBe(220);
});

test('a video is analysed on Retry after the model was down, and plays above its tabs', async ({ app }) => {
  await standIn.script('ai', DOWN, DOWN, DOWN);
  await upload(app, 'clip.mp4', await recordingOf('mp4', `${silence(30)} ${pictures(30)} -pix_fmt yuv420p`));
  await expect(app.getByRole('alert')).toContainText('not answering');
  await button(app, 'Retry').click();
  await tab(app, 'Subtitles').click();
  await button(app, /^0:18/).click();
  await expectPlaybackFrom(app, 18);
  await expect(app.locator('video')).toBeVisible();
  await inspect(app, 'file-video');
});

test('a link is checked, kept while offline, and analysed; a scan offers no Retry', async ({ app }) => {
  await app.goto('/create');
  await button(app, /File Analysis/).click();
  await expect(heading(app, 'Upload a file')).toBeVisible();
  await inspect(app, 'file-new');
  await field(app, 'Or paste a link').fill('ferry report');
  await button(app, 'Analyse link').click();
  await expect(app.getByRole('alert')).toContainText('Enter a web address');

  await field(app, 'Or paste a link').fill(standIn.page('news'));
  await app.context().setOffline(true);
  await expect(button(app, 'Analyse link')).toBeDisabled();
  await inspect(app, 'file-new-offline');
  await app.context().setOffline(false);
  await button(app, 'Analyse link').click();
  await expect(heading(app, 'Sample page')).toBeVisible();

  await upload(app, 'SCAN.PDF', pdfOf(['']));
  await expect(app.getByRole('alert')).toContainText('scanned');
  await expect(button(app, 'Retry')).toHaveCount(0);
  await app.goto(`/files/${newId()}`);
  await expect(heading(app, 'File removed')).toBeVisible();
  await inspect(app, 'file-gone');
  await button(app, 'Analyse another file').click();
  await expect(heading(app, 'Upload a file')).toBeVisible();
});

test('Document Search lists documents, and Quick read gives one’s key points', async ({ app, member }) => {
  const paper = {
    title: 'Electric ferries in small harbours: a five-year study',
    url: standIn.page('abstract'),
    pdf_url: standIn.page('full'),
    content: 'We compare the running costs of diesel and electric boats on eleven routes.',
  };
  await standIn.script(
    'search',
    DOWN,
    DOWN,
    { results: [] },
    { results: [] },
    { when: 'science', results: [paper], hold: 'search' },
  );
  await standIn.script('pages', { when: '/full', raw: { base64: pdfOf(['The whole paper.']).toString('base64') } });
  await standIn.script('ai', { when: 'The whole paper.', object: ANALYSIS });
  await app.goto('/document-search');
  await expect(heading(app, 'Find papers and reports')).toBeVisible();
  await inspect(app, 'documents-start');

  await field(app, 'Topic or title').fill('electric ferries');
  await button(app, 'Search').click();
  await expect(app.getByRole('alert')).toContainText('not answering');
  await inspect(app, 'documents-error');
  await button(app, 'Retry').click();
  await expect(heading(app, 'No documents found')).toBeVisible();
  await field(app, 'Topic or title').press('Enter');
  await expect(text(app, 'Searching for documents')).toBeVisible();
  await inspect(app, 'documents-searching');
  await standIn.release('search');

  const quickRead = button(app.getByRole('group', { name: paper.title }), 'Quick read');
  await quickRead.click();
  await expect(text(app, ANALYSIS.keyPoints[0])).toBeInViewport();
  await inspect(app, 'file-key-points');
  await button(app, 'Back').click();
  await inspect(app, 'documents-found');
  await quickRead.click();
  await expect(text(app, ANALYSIS.keyPoints[0])).toBeInViewport();
  expect(await filesOf(member)).toHaveLength(1);
});

test('a guest who searches or picks a file is sent to Sign-in, and what they typed is kept', async ({ device }) => {
  const page = await device();
  await page.goto('/document-search');
  await field(page, 'Topic or title').fill('electric ferries');
  await button(page, 'Search').click();
  await expect(page).toHaveURL(/sign-in/);
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await expect(field(page, 'Topic or title')).toHaveValue('electric ferries');
  await expect(button(page, 'Search')).toBeDisabled();
  await inspect(page, 'documents-offline');
  await page.context().setOffline(false);
  await page.goto('/new-file');
  await button(page, 'Choose a file').click();
  await expect(page).toHaveURL(/sign-in/);
});
