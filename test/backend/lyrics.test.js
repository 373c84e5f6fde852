import { lyricChars } from '../../supabase/functions/_shared/rules/song.js';
import { call } from '../support/functions.js';
import { NIGHT_TRAIN } from '../support/songs.js';
import { guest, newMember } from '../support/stack.js';
import { DOWN, modelRequests, standIn } from '../support/standIn.js';

const IDEA = { title: '夜車', templateId: 'cantonese', style: 'cantopop' };

let ann;
beforeAll(async () => (ann = await newMember()));

const write = (body) => call(ann.client, 'lyrics', body);

test('lyrics are asked for rhymed, parallel and in the theme, and shown as they arrive', async () => {
  const start = '{"refused": false, "sections": [{"section": "intro", "lines": [" 夜車  開出", ""]}';
  await standIn.script('ai', { deltas: [start, { hold: 'rest' }, ', {"section": "chorus", "lines": ["一", "二"]}]}'] });
  const { result, named } = await call(ann.client, 'lyrics', IDEA, () => standIn.release('rest'));

  expect(named('preview')[0]).toEqual({ text: '夜車 開出' });
  expect(result.lyrics).toEqual([
    { section: 'intro', text: '夜車 開出' },
    { section: 'chorus', text: '一\n二' },
  ]);
  const [{ messages }] = await modelRequests();
  expect(messages[0].content).toMatch(/rhyme.*parallel.*at most 600 characters.*Cantopop.*Cantonese/s);
  expect(JSON.parse(messages[1].content)).toEqual({ title: '夜車' });
});

test('sections that a model writes past the limit are left out whole', async () => {
  await standIn.script('ai', { object: { sections: Array(4).fill({ section: 'verse', lines: ['la '.repeat(125)] }) } });
  expect(lyricChars((await write(IDEA)).result.lyrics)).toBe(500);
});

test('one section is written with the others as context, in the room that they leave', async () => {
  await standIn.script('ai', { object: { lines: ['Roll on', 'Till dawn'] } });
  expect((await write({ ...NIGHT_TRAIN, index: 1 })).result).toEqual({ text: 'Roll on\nTill dawn' });

  const [verse, chorus] = NIGHT_TRAIN.lyrics;
  const [{ messages }] = await modelRequests();
  expect(messages[0].content).toContain(`at most ${600 - lyricChars([verse])} characters`);
  expect(JSON.parse(messages[1].content)).toEqual({
    title: 'Night Train',
    before: [verse],
    replace: chorus,
    after: [],
  });
});

test('guests, bad input and a full song never reach the model', async () => {
  const full = [{ section: 'verse', text: 'a'.repeat(595) }, NIGHT_TRAIN.lyrics[1]];
  expect((await call(guest, 'lyrics', IDEA)).code).toBe('unauthenticated');
  expect((await write({ ...IDEA, title: ' ' })).code).toBe('invalid');
  expect((await write({ ...NIGHT_TRAIN, index: 2 })).code).toBe('invalid');
  expect((await write({ ...IDEA, lyrics: full, index: 1 })).code).toBe('no_room_for_section');
  expect(await modelRequests()).toEqual([]);
});

test.each([
  ['refused', { object: { refused: true } }],
  ['unavailable', DOWN],
  ['bad_reply', { text: '{"sections": 7}' }],
  ['bad_reply', { object: { sections: [{ section: 'verse', lines: [' '] }] } }],
])('a reply that is no use ends in %s', async (code, reply) => {
  await standIn.script('ai', reply);
  expect((await write(IDEA)).code).toBe(code);
});
