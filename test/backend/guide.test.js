import { BLANK_TEXT } from '../../supabase/functions/_shared/rules/agent.js';
import { agentsOf, proposal, RAIL_SCOUT } from '../support/agents.js';
import { call, say } from '../support/functions.js';
import { guest, newMember, restartBackend } from '../support/stack.js';
import { modelRequests, standIn } from '../support/standIn.js';

const LONG_ROLE = 'Cook with care. '.repeat(94).slice(0, 1500);

let ann;
beforeEach(async () => {
  ann = await newMember();
});

async function consult(draft, reply, more) {
  await standIn.script('ai', reply);
  return call(ann.client, 'guide', { draft, text: 'a request', ...more });
}

const roleEdit = (...roleEdits) => proposal({ roleEdits }, { concerns: ['role'] });

test('one sentence yields a whole draft, previewed as it streams, and nothing is saved or published', async () => {
  const first = { ...RAIL_SCOUT, category: 'study' };
  const reply = proposal({ ...first, visibility: 'public' }, { concerns: [], suggestions: ['Yes', 'No'] });
  const { result, named } = await consult(BLANK_TEXT, { ...reply, pace: 10 }, { text: '便宜的欧洲火车旅行' });

  expect(result).toEqual({ changes: first, reply: 'Done.', suggestions: ['Yes', 'No'] });
  expect(named('preview').at(-1)).toMatchObject({ name: 'Rail Scout' });
  expect((await modelRequests())[0].messages[0].content).toContain('in the language that the person writes in');
  expect(await agentsOf(ann)).toEqual([]);
});

test('a first draft keeps a name that was already typed', async () => {
  const { result } = await consult({ ...BLANK_TEXT, name: 'Mine' }, proposal(RAIL_SCOUT, { concerns: [] }));
  expect(result.changes).toMatchObject({ role: RAIL_SCOUT.role });
  expect(result.changes).not.toHaveProperty('name');
});

test('a greeting gets a question and no draft', async () => {
  const { result } = await consult(BLANK_TEXT, proposal(BLANK_TEXT, { concerns: [], reply: 'What should it do?' }));
  expect(result).toMatchObject({ changes: {}, reply: 'What should it do?' });
});

test.each([[['name']], [['name', 'role']]])(
  'a rename leaves the role alone, though the model echoes a shortened one and names %j',
  async (concerns) => {
    const echo = { name: 'Chef Bo', role: 'Cook with care.', opener: 'Changed too' };
    const { result } = await consult({ ...RAIL_SCOUT, role: LONG_ROLE }, proposal(echo, { concerns }));
    expect(result.changes).toEqual({ name: 'Chef Bo' });
    expect((await modelRequests())[0].messages[0].content).toContain(LONG_ROLE);
  },
);

test('an edit to the role touches only its passage, with symbols taken literally', async () => {
  const reply = roleEdit(
    { action: 'replace', find: 'Europe', text: '$& {{Asia}}' },
    { action: 'append', text: 'Be brief.' },
  );
  const { result } = await consult({ ...RAIL_SCOUT, role: 'Plan trips in Europe.' }, reply);
  expect(result.changes).toEqual({ role: 'Plan trips in $& {{Asia}}. Be brief.' });
});

test.each([
  ['an over-limit name', proposal({ name: 'n'.repeat(31) })],
  ['11 abilities', proposal({ abilities: [...'abcdefghijk'] })],
  ['an unknown category', proposal({ category: 'cooking' })],
  ['no value for the field that it names', proposal({}, { concerns: ['name'] })],
  ['an edit to a passage that is not there', roleEdit({ action: 'replace', find: 'Mars', text: 'Venus' })],
  ['an edit that takes the role over its limit', roleEdit({ action: 'append', text: 'r'.repeat(2000) })],
  ['broken JSON', { text: '{"reply": "Done", "patch": {' }],
  ['prose', { text: 'Done!' }],
])('"Done" with %s is an error, and no word of it is passed on', async (label, reply) => {
  const { code, events } = await consult(RAIL_SCOUT, reply);
  expect(code).toBe('bad_reply');
  expect(JSON.stringify(events)).not.toContain('Done');
});

test('"Shorten to fit" takes an over-limit role, changes nothing else, and must really fit', async () => {
  const draft = { ...RAIL_SCOUT, role: 'r'.repeat(9000) };
  const rework = { kind: 'shorten', field: 'role' };
  const fitting = await consult(draft, proposal({ role: LONG_ROLE, name: 'Other' }), { rework });
  expect(fitting.result.changes).toEqual({ role: LONG_ROLE });
  expect((await consult(draft, proposal({ role: draft.role }), { rework })).code).toBe('bad_reply');
});

test('a trial exchange reaches the model with the request about it', async () => {
  await consult(RAIL_SCOUT, proposal({}), {
    text: 'Too long',
    exchange: { question: 'Vienna?', answer: 'Take a bus.' },
  });
  expect((await modelRequests())[0].messages.at(-1).content).toMatch(/Vienna\?[^]*Take a bus\.[^]*Too long$/);
});

test('a refusal and a guest are both turned away', async () => {
  expect((await consult(BLANK_TEXT, { object: { refused: true } })).code).toBe('refused');
  expect((await call(guest, 'guide', { draft: BLANK_TEXT, text: 'hi' })).code).toBe('unauthenticated');
});

describe('with no outside server set up', () => {
  beforeAll(() => restartBackend({ secrets: { AI_BASE_URL: '', IMAGE_BASE_URL: '', SEARCH_BASE_URL: '' } }));
  afterAll(() => restartBackend());

  test('each function says so', async () => {
    expect((await call(guest, 'services')).result).toMatchObject({ ai: false, image: false, search: false });
    expect((await call(ann.client, 'guide', { draft: BLANK_TEXT, text: 'hi' })).code).toBe('not_configured');
    expect((await call(ann.client, 'portrait', RAIL_SCOUT)).code).toBe('not_configured');
    expect((await say(ann, 'hi')).code).toBe('not_configured');
  });
});
