import { execFileSync } from 'node:child_process';
import { PNG } from 'pngjs';
import { samplePicture } from '../../dev/standin/samplePicture.js';
import { inDatabase, lapseLeases } from '../support/database.js';
import { addDeck, READY, render, startRendering } from '../support/decks.js';
import { call } from '../support/functions.js';
import { afterJob, dataOf, eventually, newMember, restartBackend, stack } from '../support/stack.js';
import { DOWN, standIn } from '../support/standIn.js';

let ann;
beforeEach(async () => (ann = await newMember()));

const addressOf = (name) => `${stack.secrets.SEARCH_BASE_URL}/found-pictures/${name}`;
const result = (name, more) => ({ url: standIn.page(name), title: name, img_src: addressOf(name), ...more });
const picturesOf = (deck) => deck.slides.map(({ id }) => deck.pictures[id]);
const storedKeys = async () =>
  (await inDatabase((sql) => sql`select name from storage.objects where name like ${`${ann.id}/%`}`)).map(
    ({ name }) => name,
  );

async function swap({ id: deckId, slides }, way, scene) {
  const { code } = await call(ann.client, 'slides-picture', { deckId, slideId: slides[0].id, way, scene });
  return { code, picture: picturesOf(await afterJob('decks', deckId))[0] };
}

test('slides get different found pictures with their sources, and drawn ones when those run out', async () => {
  const deck = await render(ann, (await addDeck(ann)).id);
  expect(deck).toMatchObject({ status: 'ready', template_id: 'boardroom' });
  const pictures = picturesOf(deck);
  const sources = pictures.map(({ source }) => source?.url).sort();
  expect(sources).toEqual([...[1, 2, 3].map((n) => standIn.page(`sample-${n}`)), undefined, undefined]);
  expect((await storedKeys()).sort()).toEqual(pictures.map(({ key }) => key).sort());
});

test.each([
  ['down', DOWN],
  ['answering nonsense', { raw: { body: '<html>' } }],
])('with picture servers %s a deck is still ready, and a retry makes only what is missing', async (name, fault) => {
  await standIn.script('search', { ...fault, when: 'scene 2' });
  await standIn.script('image', { ...fault, when: 'scene 2' });
  const first = await render(ann, (await addDeck(ann)).id);
  expect([first.status, picturesOf(first).map(Boolean)]).toEqual(['ready', [true, false, true, true, true]]);
  expect(picturesOf(await render(ann, first.id))).toEqual(picturesOf(first).with(1, expect.any(Object)));
});

test('a swap moves on through the results, and leaves no replaced picture behind', async () => {
  const deck = await addDeck(ann, undefined, READY);
  for (const n of [1, 2, 3, 1]) {
    expect((await swap(deck, 'search', 'lanterns')).picture.source.url).toBe(standIn.page(`sample-${n}`));
  }
  const { picture } = await swap(deck, 'generate', 'a red lantern');
  expect(picture).toEqual({ key: expect.any(String), width: 768, height: 1024 });
  expect((await standIn.requests('image'))[0].json.prompt).toContain('a red lantern');
  expect(await storedKeys()).toEqual([picture.key]);

  await swap(deck, 'remove');
  expect(await storedKeys()).toEqual([]);
  expect(picturesOf(await render(ann, deck.id))[0]).toBeNull();
});

test('a failed or refused swap keeps the picture', async () => {
  const deck = await addDeck(ann, undefined, READY);
  const { picture } = await swap(deck, 'search', 'lanterns');
  await standIn.script('search', { results: [] }, DOWN);
  await standIn.script('ai', { object: { refused: true } });
  expect(await swap(deck, 'search', 'nothing')).toEqual({ code: 'no_picture', picture });
  expect(await swap(deck, 'search', 'lanterns')).toEqual({ code: 'unavailable', picture });
  expect(await swap(deck, 'generate', 'something nasty')).toEqual({ code: 'refused', picture });
  expect(await swap(deck, 'generate', 'x'.repeat(201))).toEqual({ code: 'invalid', picture });
  expect(await standIn.requests('image')).toEqual([]);
});

test('results that are no usable picture are passed over, and a large one is shrunk', async () => {
  await standIn.script('search', {
    results: [
      result('inline', { img_src: 'data:image/png;base64,AAAA' }),
      result('huge', { resolution: '6000 x 4000' }),
      ...['page', 'icon', 'cut', 'good'].map((name) => result(name)),
    ],
  });
  await standIn.script(
    'foundPictures',
    { when: 'page', raw: { body: '<html>' } },
    { when: 'icon', width: 32, height: 32 },
    { when: 'cut', raw: { base64: samplePicture(400, 400).subarray(0, 500).toString('base64') } },
    { when: 'good', width: 1600, height: 900 },
  );
  const { picture } = await swap(await addDeck(ann, undefined, READY), 'search', 'lanterns');
  expect(picture).toMatchObject({ width: 1024, height: 576, source: { title: 'good' } });
  expect(await standIn.requests('foundPictures')).toHaveLength(4);
});

test('a transparent picture is put on white', async () => {
  const clear = PNG.sync.write(new PNG({ width: 300, height: 300 }));
  await standIn.script('foundPictures', { raw: { base64: clear.toString('base64') } });
  const { picture } = await swap(await addDeck(ann, undefined, READY), 'search', 'a logo');
  const input = Buffer.from(await (await dataOf(ann.client.storage.from('decks').download(picture.key))).arrayBuffer());
  const [grey] = execFileSync('ffmpeg', '-v error -f mjpeg -i - -f rawvideo -pix_fmt gray -'.split(' '), { input });
  expect(grey).toBeGreaterThan(250);
});

test('rendering survives a restart, and servers too slow to answer', async () => {
  const slow = { hold: 'never', always: true };
  await standIn.script('search', { ...slow, when: 'scene 4' });
  await standIn.script('image', slow);
  const { id } = await addDeck(ann);
  await startRendering(ann, id);
  await eventually(async () => (await standIn.requests('search')).length >= 4);
  try {
    await restartBackend({ secrets: { SERVICE_TIMEOUT_SECONDS: '1' } });
    await lapseLeases();
    await call(ann.client, 'revive');
    const deck = await afterJob('decks', id);
    expect([deck.status, picturesOf(deck).map(Boolean)]).toEqual(['ready', [true, true, true, false, false]]);
  } finally {
    await restartBackend();
  }
});
