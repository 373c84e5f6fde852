import { readFileSync } from 'node:fs';
import { button, expect, heading, inspect, radio, test, text } from '../support/app.js';
import { buyStems, makeSong, nextTask, probe, purchasesOf } from '../support/songs.js';
import { newMember } from '../support/stack.js';
import { DOWN, standIn } from '../support/standIn.js';

/** Desktop Chromium has no share sheet, so this records what the app hands to one. */
function addShareSheet() {
  navigator.canShare = () => true;
  navigator.share = async (data) => (window.shared = data.files?.[0].name ?? data.text);
}

const shared = (page) => page.evaluate(() => window.shared);

async function openSong(page, song) {
  await page.addInitScript(addShareSheet);
  await page.goto(`/songs/${song.id}`);
  await expect(button(page, 'Play')).toBeEnabled();
}

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, `Download ${name}`).click()]);
  return { name: file.suggestedFilename(), codecs: probe(readFileSync(await file.path())).codecs };
}

async function expectToPlay(page) {
  const bar = page.getByRole('slider');
  const before = await bar.getAttribute('aria-valuenow');
  await button(page, 'Play').click();
  await expect(bar).not.toHaveAttribute('aria-valuenow', before);
  await button(page, 'Pause').click();
}

async function buy(page, outcome = 'Complete the purchase') {
  await button(page, 'Buy stems').click();
  await button(page, outcome).click();
}

test('a ready song downloads, shares, seeks and plays offline @check-05', async ({ app, member }) => {
  await standIn.script('music', nextTask({ seconds: 60 }));
  await openSong(app, await makeSong(member));
  await inspect(app, 'song-ready');
  expect(await download(app, 'MP3')).toEqual({ name: 'Night Train.mp3', codecs: ['mp3'] });
  expect(await download(app, 'WAV')).toEqual({ name: 'Night Train.wav', codecs: ['pcm_s16le'] });
  expect(await download(app, 'MP4')).toEqual({ name: 'Night Train.mp4', codecs: ['h264', 'mp3'] });
  await button(app, 'Share MP3').click();
  await expect.poll(() => shared(app)).toBe('Night Train.mp3');

  await button(app, 'Back').click();
  await app.getByRole('tab', { name: 'Library' }).click();
  await expect(text(app, 'Night Train')).toBeVisible();
  await app.context().setOffline(true);
  await text(app, 'Night Train').click();
  await expect(button(app, 'Play')).toBeEnabled();
  await app.getByRole('slider').click();
  await expect(text(app, '0:30')).toBeVisible();
  await button(app, 'Back 10 seconds').click();
  await expect(text(app, '0:20')).toBeVisible();
  await expectToPlay(app);
  await inspect(app, 'song-offline');
});

test('a link shows the song read-only, plays after sign-in, and can be turned off', async ({ app, member, device }) => {
  await openSong(app, await makeSong(member));
  await button(app, 'Share a link').click();
  await expect.poll(() => shared(app)).toMatch(/\/s\/\w{32}$/);
  const [guest, bob] = [await device(), await device(await newMember())];
  for (const page of [guest, bob]) await page.goto(await shared(app));

  await expect(text(guest, 'Carry me far')).toBeVisible();
  await inspect(guest, 'song-shared');
  await button(guest, 'Sign in to listen').click();
  await expect(guest).toHaveURL(/sign-in/);
  await expectToPlay(bob);
  await expect(button(bob, 'Buy stems')).toHaveCount(0);

  await button(app, 'Turn off the link').click();
  await expect(button(app, 'Turn off the link')).toHaveCount(0);
  await bob.reload();
  await expect(heading(bob, 'This song is not available')).toBeVisible();
  await inspect(bob, 'song-gone');
});

test('stems are bought, verified and restored on a second device @check-06', async ({ app, member, device }) => {
  const second = await device(member);
  await second.goto('/purchases');
  await expect(heading(second, 'No purchases yet')).toBeVisible();
  await inspect(second, 'purchases-empty');

  await openSong(app, await makeSong(member));
  await buy(app, 'Cancel');
  await buy(app, 'Fail with an error');
  await expect(text(app, 'The store reported an error.')).toBeVisible();
  await inspect(app, 'stems-error');
  expect(await purchasesOf(member)).toEqual([]);

  await buy(app);
  await expect(text(app, 'Verified')).toBeVisible();
  expect(await download(app, 'Vocals')).toEqual({ name: 'Vocals - Night Train.mp3', codecs: ['mp3'] });
  await inspect(app, 'stems-ready');

  await button(second, 'Restore purchases').click();
  await expect(text(second, '1 purchase restored')).toBeVisible();
  await inspect(second, 'purchases-full');
  await text(second, 'Night Train').click();
  await expect(text(second, 'Verified')).toBeVisible();
  expect((await download(second, 'Drums')).codecs).toEqual(['mp3']);
});

test('a payment survives an outage, a crash and a failed stem job, with no second charge', async ({ app, member }) => {
  await openSong(app, await makeSong(member));
  await standIn.script('apple', DOWN, DOWN);
  await standIn.script('music', nextTask({ status: 2 }));
  await buy(app);
  await button(app, 'Retry').click();
  await expect.poll(async () => (await standIn.requests('apple')).length).toBe(2);

  await app.reload();
  await expect(text(app, 'could not make the audio')).toBeVisible();
  await button(app, 'Retry').click();
  await expect(button(app, 'Download Bass')).toBeVisible();
  expect(new Set((await standIn.requests('apple')).map(({ url }) => url)).size).toBe(1);
});

test('a refund takes away stems that are already on the device', async ({ app, member }) => {
  const song = await makeSong(member);
  await buyStems(member, song);
  await openSong(app, song);
  await download(app, 'Vocals');
  await radio(app, 'Vocals').click();
  await expectToPlay(app);

  await standIn.script('apple', { refunded: true });
  await button(app, 'Download Vocals').click();
  await expect(text(app, 'so its stems were removed')).toBeVisible();
  await expect(radio(app, 'Vocals')).toHaveCount(0);
  await inspect(app, 'stems-refunded');

  await standIn.script('apple', DOWN);
  await app.goto('/purchases');
  await button(app, 'Restore purchases').click();
  await expect(button(app, 'Retry')).toBeVisible();
  await inspect(app, 'purchases-error');
  await app.context().setOffline(true);
  await expect(button(app, 'Restore purchases')).toBeDisabled();
  await inspect(app, 'purchases-offline');
});
