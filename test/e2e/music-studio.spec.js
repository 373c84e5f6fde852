import { button, expect, field, heading, inspect, radio, sheet, test, text } from '../support/app.js';
import { selectFile } from '../support/files.js';
import { nextTask } from '../support/songs.js';
import { dataOf } from '../support/stack.js';
import { DOWN, standIn } from '../support/standIn.js';

async function importFile(page, name, buffer) {
  await selectFile(button(page, 'Import a TXT file'), { name, mimeType: 'text/plain', buffer });
}

async function typeSong(page) {
  await page.goto('/music');
  await field(page, 'Title').fill('Night Train');
  await field(page, 'Verse').fill('Carry me home');
}

test('601 lyric characters turn the counter red and disable Generate @check-04', async ({ app }) => {
  await app.goto('/music');
  await expect(button(app, 'Generate')).toBeDisabled();
  await inspect(app, 'studio-empty');
  await field(app, 'Title').fill('Night Train');

  const full = 'la 歌🎵 \n'.repeat(150);
  await button(app, 'Upload lyrics').click();
  await field(app, 'Paste your lyrics').fill(`${full}!`);
  await inspect(app, 'studio-upload');
  await button(app, 'Use these lyrics').click();
  await expect(text(app, '601/600')).toHaveCSS('color', 'rgb(255, 0, 80)');
  await expect(button(app, 'Generate')).toBeDisabled();
  await inspect(app, 'studio-over');

  await field(app, 'Verse').fill(full);
  await expect(text(app, '600/600')).not.toHaveCSS('color', 'rgb(255, 0, 80)');
  await expect(button(app, 'Generate')).toBeEnabled();
});

test('the AI writes the song or one section, and what it replaced can be brought back', async ({ app }) => {
  await app.goto('/music');
  await field(app, 'Verse').fill('My own words');
  await button(app, 'Write lyrics').click();
  await expect(field(app, 'Title')).toBeFocused();
  await field(app, 'Title').fill('Night Train');
  await radio(app, 'Rap').click();
  await expect(app.getByRole('combobox', { name: 'Style' })).toHaveValue('hiphop');

  await standIn.script('ai', { deltas: ['{"sections": [{"lines": ["Lamps go by', { hold: 'rest' }], drop: true });
  await button(app, 'Write lyrics').click();
  await expect(text(app, 'Lamps go by')).toBeVisible();
  await inspect(app, 'studio-writing');
  await standIn.release('rest');
  await button(app, 'Retry').click();
  await expect(field(app, 'Chorus')).toHaveValue(/^Sample, sample/);
  await inspect(app, 'studio-full');

  await button(app, 'Previous lyrics').click();
  await expect(field(app, 'Verse')).toHaveValue('My own words');
  await button(app, 'Previous lyrics').click();
  await button(app, 'Regenerate Chorus').click();
  await expect(field(app, 'Chorus')).toHaveValue(/^A sample line to take its place/);
  await expect(field(app, 'Verse')).toHaveValue(/^The stand-in writes/);

  await button(app, 'Add section').click();
  await button(sheet(app), 'Verse').click();
  await expect(field(app, 'Verse 2')).toHaveValue('');
});

test('a TXT file is imported as it was saved, or refused with the cause', async ({ app }) => {
  await app.goto('/music');
  await button(app, 'Upload lyrics').click();
  for (const [name, bytes, words] of [
    ['song.docx', 9, 'ends in .txt'],
    ['blank.txt', 0, 'no text in it'],
    ['novel.txt', 70_000, 'at most 64 KB'],
  ]) {
    await importFile(app, name, Buffer.alloc(bytes, 'a'));
    await expect(text(app, words)).toBeVisible();
  }
  await importFile(app, 'NOTEPAD.TXT', Buffer.from('\ufeff【主歌】\r\n夜車開出\r\n\r\nChorus:\r\nCafé\r\n', 'utf16le'));
  await expect(field(app, 'Verse')).toHaveValue('夜車開出');
  await expect(field(app, 'Chorus')).toHaveValue('Café');
});

test('a draft outlasts Sign-in, a refusal, a failure, being offline and a restart', async ({ app, device }) => {
  const guest = await device();
  await typeSong(guest);
  await button(guest, 'Generate').click();
  await expect(guest).toHaveURL(/sign-in/);
  await guest.goBack();
  await expect(field(guest, 'Verse')).toHaveValue('Carry me home');

  await typeSong(app);
  await standIn.script('ai', DOWN, { object: { refused: true } });
  await button(app, 'Generate').click();
  await button(app, 'Retry').click();
  await expect(text(app, "This request can't be completed")).toBeVisible();
  await inspect(app, 'studio-error');
  await app.reload();
  await expect(field(app, 'Verse')).toHaveValue('Carry me home');
  await app.context().setOffline(true);
  await expect(button(app, 'Generate')).toBeDisabled();
  await inspect(app, 'studio-offline');
});

test('a failed song is retried, and after leaving, a notification opens it', async ({ app, member }) => {
  await app.addInitScript(() => {
    window.Notification = class {
      static permission = 'granted';
      static requestPermission() {}
      constructor(title, { body }) {
        window.notified = Object.assign(this, { words: `${title}: ${body}` });
      }
    };
  });
  await standIn.script('music', nextTask({ status: 2 }), nextTask({ hold: 'song' }));
  await typeSong(app);
  await button(app, 'Generate').click();
  await expect(text(app, 'could not make the audio')).toBeVisible();
  await inspect(app, 'song-failed');
  const retried = app.waitForResponse((reply) => reply.url().endsWith('/song') && reply.request().method() === 'POST');
  await button(app, 'Retry').click();
  await retried;
  await expect(text(app, 'Composing your song')).toBeVisible();
  await inspect(app, 'song-generating');

  await app.goto('/music');
  await expect(field(app, 'Title')).toHaveValue('');
  await standIn.release('song');
  await expect.poll(() => app.evaluate(() => window.notified?.words)).toBe('Your song is ready: Night Train');
  await app.evaluate(() => window.notified.onclick());
  await expect(heading(app, 'Night Train')).toBeVisible();
  await expect(button(app, 'Play')).toBeEnabled();
  expect(await dataOf(member.client.from('songs').select())).toHaveLength(1);
});
