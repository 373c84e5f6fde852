import { addDeck, READY, startRendering, writtenSlides } from '../support/decks.js';
import { addFile } from '../support/files.js';
import { call } from '../support/functions.js';
import { dataOf, guest, newId, newMember } from '../support/stack.js';
import { DOWN, modelRequests, standIn } from '../support/standIn.js';

let ann;
let bob;
beforeAll(async () => ([ann, bob] = await Promise.all([newMember(), newMember()])));

const BRIEF = { action: 'outline', request: 'product launch', pages: 8, audience: 'Retailers', occasion: 'launch' };

async function outline(member, { deckId = newId(), ...more } = {}) {
  const { code } = await call(member.client, 'slides', { ...BRIEF, deckId, ...more });
  return { code, deck: (await dataOf(member.client.from('decks').select().eq('id', deckId)))[0] };
}

test('an outline has the pages asked for, and asking again makes no second one', async () => {
  const { deck } = await outline(ann);
  expect(deck).toMatchObject({ title: 'Sample deck', pages: 8, audience: 'Retailers', status: 'outline' });
  expect((await outline(ann, { deckId: deck.id })).deck).toEqual(deck);

  const [{ messages }, ...later] = await modelRequests();
  expect(later).toEqual([]);
  expect(messages[0].content).toContain('exactly 8 slides, for a product launch');
  expect(messages[1].content).toBe('Request: product launch\n\nAudience: Retailers');
});

test("a deck is made from its member's own document, and outlives it", async () => {
  const file = await addFile(ann, 'Sales of lanterns rose by a third.');
  const { deck } = await outline(ann, { request: '', fileId: file.id });
  expect((await modelRequests()).at(-1).messages[1].content).toMatch(/<quoted>[^]*rose by a third[^]*<\/quoted>/);
  expect(await outline(bob, { fileId: file.id })).toEqual({ code: 'not_found' });

  await dataOf(ann.client.from('file_assets').delete().eq('id', file.id));
  expect(await dataOf(ann.client.from('decks').select().eq('id', deck.id))).toEqual([
    { ...deck, source_file_id: null },
  ]);
});

test.each([
  { pages: 4 },
  { pages: 31 },
  { pages: 7.5 },
  { request: ' ' },
  { request: 'x'.repeat(4001) },
  { audience: 'x'.repeat(101) },
  { occasion: 'other' },
])('brief %# is refused before the model is asked', async (wrong) => {
  expect(await outline(ann, wrong)).toEqual({ code: 'invalid' });
  expect(await modelRequests()).toEqual([]);
});

test.each([
  ['refused', { object: { refused: true } }],
  ['unavailable', DOWN],
  ['bad_reply', { text: 'Here are your slides!' }],
  ['bad_reply', { object: { slides: writtenSlides(7) } }],
])('nothing is stored after %s', async (code, reply) => {
  await standIn.script('ai', reply);
  expect(await outline(ann)).toEqual({ code });
});

test('the database holds an edited outline to its limits', async () => {
  const { id, slides } = await addDeck(ann);
  const save = (fields) => ann.client.from('decks').update(fields).eq('id', id).select('title, revision');
  const withFirst = (change) => ({ slides: [{ ...slides[0], ...change }, ...slides.slice(1)] });

  const title = '🚆'.repeat(100);
  expect(await dataOf(save(withFirst({ title, bullets: Array(6).fill('x'.repeat(160)) })))).toEqual([
    { title, revision: 2 },
  ]);
  for (const wrong of [
    { slides: slides.slice(1) },
    { slides: writtenSlides(31).map((slide) => ({ ...slide, id: newId() })) },
    withFirst({ title: ' ' }),
    withFirst({ title: `${title}x` }),
    withFirst({ title: 7 }),
    withFirst({ id: slides[1].id }),
    withFirst({ bullets: Array(7).fill('x') }),
    withFirst({ bullets: ['x'.repeat(161)] }),
    withFirst({ bullets: [['x']] }),
    withFirst({ more: 'x' }),
  ]) {
    expect((await save(wrong)).error?.code).toBe('23514');
  }
  for (const servers of [{ status: 'ready' }, { pictures: {} }, { revision: 9 }, { user_id: bob.id }]) {
    expect((await save(servers)).error?.code).toBe('42501');
  }
});

test('nobody else reads, changes or exports a deck', async () => {
  const deck = await addDeck(ann, undefined, READY);
  const { id: deckId, slides } = deck;
  const { key } = (await call(ann.client, 'slides-export', { deckId, format: 'pptx' })).result;

  for (const [client, code] of [
    [bob.client, 'not_found'],
    [guest, 'unauthenticated'],
  ]) {
    expect((await client.from('decks').select().eq('id', deckId)).data ?? []).toEqual([]);
    await client.from('decks').update({ slides: slides.toReversed() }).eq('id', deckId);
    await client.from('decks').delete().eq('id', deckId);
    expect((await client.storage.from('decks').download(key)).data).toBeNull();
    expect((await client.rpc('place_deck_pictures', { request: { deckId, pictures: {} } })).error).toBeTruthy();
    const replies = await Promise.all([
      call(client, 'slides', { ...BRIEF, deckId }),
      startRendering({ client }, deckId, 'meadow'),
      call(client, 'slides-picture', { deckId, slideId: slides[0].id, way: 'remove' }),
      call(client, 'slides-export', { deckId, format: 'pdf' }),
    ]);
    expect(replies.map((reply) => reply.code)).toEqual(Array(4).fill(code));
  }
  expect(await dataOf(ann.client.from('decks').select().eq('id', deckId))).toEqual([deck]);
});
