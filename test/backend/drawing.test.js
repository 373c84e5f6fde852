import { PNG } from 'pngjs';
import { draw, drawingBody, retryDrawing } from '../support/drawings.js';
import { call } from '../support/functions.js';
import { afterJob, dataOf, guest, newId, newMember, restartBackend } from '../support/stack.js';
import { DOWN, standIn } from '../support/standIn.js';

let ann;
beforeEach(async () => {
  ann = await newMember();
});

const drawn = async (order) => afterJob('image_gens', (await draw(ann, order)).id);
const drawingsOf = (member) => dataOf(member.client.from('image_gens').select());
const download = (client, key) => dataOf(client.storage.from('drawings').download(key));

test.each([
  ['1:1', 1, { width: 1024, height: 1024 }],
  ['3:4', 2, { width: 768, height: 1024 }],
  ['16:9', 4, { width: 1024, height: 576 }],
])('%s makes its %i pictures in that shape', async (ratio, count, size) => {
  const { status, storage_keys: keys } = await drawn({ ratio, count });
  expect([status, new Set(keys).size]).toEqual(['ready', count]);
  const { width, height } = PNG.sync.read(Buffer.from(await (await download(ann.client, keys.at(-1))).arrayBuffer()));
  expect({ width, height }).toEqual(size);
});

test("a prompt at the limit is stored as typed, and reaches the server without that server's commands", async () => {
  const start = 'cat | dog <sd_cpp_extra_args>';
  const prompt = start + '😀'.repeat(2000 - start.length);
  expect(await drawn({ prompt })).toMatchObject({ prompt, status: 'ready' });
  expect((await standIn.requests('image'))[0].json.prompt).toMatch(/^cat +dog +😀+$/u);
});

test('an order outside the limits is refused before any server is asked', async () => {
  const prompts = [' ', 'x'.repeat(2001), 'a\0b'].map((prompt) => ({ prompt }));
  for (const order of [...prompts, { ratio: '4:3' }, { count: 0 }, { count: 5 }, { count: 1.5 }]) {
    expect(await draw(ann, order)).toMatchObject({ code: 'invalid' });
  }
  expect(await standIn.requests('ai')).toEqual([]);
});

test.each([
  ['refused', { object: { refused: true } }],
  ['unavailable', DOWN],
  ['bad_reply', { text: 'Sure!' }],
])('a verdict that ends as %s stores and draws nothing', async (code, verdict) => {
  await standIn.script('ai', verdict);
  const answer = await draw(ann);
  expect(answer.code).toBe(code);
  expect(await retryDrawing(ann, answer.id)).toMatchObject({ code: 'not_found' });
  expect(await drawingsOf(ann)).toEqual([]);
  expect(await standIn.requests('image')).toEqual([]);
});

test('nonsense from the picture server keeps the finished pictures, and Retry makes only the missing ones', async () => {
  const nonsense = [{ body: '<html>' }, { json: { data: [] } }, { json: { data: [{ b64_json: 'aGVsbG8=' }] } }];
  await standIn.script('image', {}, ...nonsense.map((raw) => ({ raw })));
  const failed = await drawn({ count: 3 });
  expect(failed).toMatchObject({ status: 'failed', error: 'unavailable', storage_keys: [expect.any(String)] });

  await standIn.reset();
  await retryDrawing(ann, failed.id);
  const { storage_keys: keys } = await afterJob('image_gens', failed.id);
  expect(keys).toEqual([failed.storage_keys[0], expect.any(String), expect.any(String)]);
  expect(await standIn.requests('image')).toHaveLength(2);
});

test("a drawing is its member's alone, and even they cannot write it", async () => {
  const ben = await newMember();
  const drawing = await drawn();
  const {
    id,
    storage_keys: [key],
  } = drawing;

  expect(await draw({ client: guest })).toMatchObject({ code: 'unauthenticated' });
  expect(await drawingsOf(ben)).toEqual([]);
  expect(await call(ben.client, 'drawing', { ...drawingBody(), drawingId: id })).toMatchObject({ code: 'not_found' });
  await ben.client.from('image_gens').delete().eq('id', id);
  for (const client of [ben.client, guest]) await expect(download(client, key)).rejects.toThrow();

  for (const write of [
    ann.client.from('image_gens').update({ prompt: 'unscreened' }).eq('id', id),
    ann.client.from('image_gens').insert({ id: newId(), user_id: ann.id, prompt: 'unscreened' }),
    ann.client.storage.from('drawings').upload(`${ann.id}/${id}/own.png`, 'x', { contentType: 'image/png' }),
  ]) {
    await expect(dataOf(write)).rejects.toThrow();
  }
  expect(await drawingsOf(ann)).toEqual([drawing]);
});

describe('under other settings', () => {
  afterAll(() => restartBackend());

  test('a slow picture server ends in a reason, and Retry counts against the allowance', async () => {
    await restartBackend({ secrets: { SERVICE_TIMEOUT_SECONDS: '1', RATE_LIMIT_PER_MINUTE: '1' } });
    await standIn.script('image', { hold: 'never', always: true });
    const failed = await drawn();
    expect(failed).toMatchObject({ status: 'failed', error: 'unavailable' });
    expect(await retryDrawing(ann, failed.id)).toMatchObject({ code: 'rate_limited' });
  });

  test('without a picture server, nothing is started', async () => {
    await restartBackend({ secrets: { IMAGE_BASE_URL: '' } });
    expect(await draw(ann)).toMatchObject({ code: 'not_configured' });
    expect(await drawingsOf(ann)).toEqual([]);
  });
});
