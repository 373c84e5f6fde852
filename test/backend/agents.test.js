import fc from 'fast-check';
import { agentText } from '../../supabase/functions/_shared/rules/agent.js';
import { addAgent, agentsOf, changeAgent, RAIL_SCOUT } from '../support/agents.js';
import { dataOf, guest, newId, newMember } from '../support/stack.js';

let ann;
let bob;
beforeAll(async () => {
  [ann, bob] = [await newMember(), await newMember()];
});

const tryInsert = async (fields) => (await ann.client.from('agents').insert({ ...RAIL_SCOUT, ...fields })).error;
const revisionsOf = (member, agent) =>
  dataOf(member.client.from('agent_revisions').select().eq('agent_id', agent.id).order('revision'));

test('a new account has a User row that only it can read', async () => {
  expect(await dataOf(ann.client.from('users').select())).toEqual([
    expect.objectContaining({ id: ann.id, auth_subject: ann.id, display_name: ann.email.split('@')[0] }),
  ]);
  expect((await guest.from('users').select()).error.code).toBe('42501');
});

test('name, role and category make a private agent', async () => {
  const row = { name: 'Bo', role: 'You cook well.', category: 'life' };
  expect(await dataOf(ann.client.from('agents').insert(row).select().single())).toMatchObject({
    ...row,
    owner_id: ann.id,
    visibility: 'private',
    share_token: null,
    use_count: 0,
    revision: 1,
  });
});

test.each([
  ['a one-character name', { name: 'A' }],
  ['a name padded to two characters', { name: 'A\u3000' }],
  ['a 31-character name', { name: '😀'.repeat(31) }],
  ['a 9-character role', { role: '123456789' }],
  ['a 2,001-character role', { role: 'r'.repeat(2001) }],
  ['11 abilities', { abilities: [...'abcdefghijk'] }],
  ['a 61-character ability', { abilities: ['a'.repeat(61)] }],
  ['a blank ability', { abilities: [' '] }],
  ['a 501-character opener', { opener: 'o'.repeat(501) }],
  ['a 121-character tagline', { tagline: 't'.repeat(121) }],
  ['5 starters', { starters: [...'abcde'] }],
  ['an unknown category', { category: 'other' }],
  ['an unknown visibility', { visibility: 'everyone' }],
  ["an avatar in someone else's folder", { avatar_key: `${newId()}/${newId()}` }],
])('the database refuses %s', async (label, fields) => {
  expect((await tryInsert(fields)).code).toBe('23514');
});

test('limits count code points, and text is stored exactly', async () => {
  const fields = {
    name: '😀'.repeat(30),
    role: ` {{x}} $& \\n '"; -- <b>\r\n`.padEnd(1999, '字') + '😀',
    abilities: ['a,b', '"quoted"', '{x}', 'NULL', 'back\\slash', ...'abcde'],
  };
  expect(await addAgent(ann, fields)).toMatchObject(fields);
});

test('the database and the form agree on which names fit', async () => {
  const unit = fc.constantFrom('a', ' ', '\n', '\u00a0', '\u3000', '\ufeff', '😀', '字', '\u0301');
  const names = fc.oneof(fc.string({ unit, maxLength: 4 }), fc.string({ unit, minLength: 28, maxLength: 33 }));
  await fc.assert(
    fc.asyncProperty(names, async (name) => {
      expect((await tryInsert({ name })) === null).toBe(agentText.shape.name.safeParse(name).success);
    }),
    { numRuns: 60 },
  );
});

test.each([{ use_count: 9 }, { share_token: 'chosen' }, { revision: 7 }])(
  'a member cannot write %j',
  async (fields) => {
    const agent = await addAgent(ann);
    expect((await tryInsert(fields)).code).toBe('42501');
    expect((await ann.client.from('agents').update(fields).eq('id', agent.id)).error.code).toBe('42501');
  },
);

test("other people cannot read, change, delete or plant someone's agent, even a public one", async () => {
  const agent = await addAgent(ann, { visibility: 'public' });
  for (const client of [bob.client, guest]) {
    expect((await client.from('agents').select().eq('id', agent.id)).data ?? []).toEqual([]);
    expect((await client.from('agent_revisions').select().eq('agent_id', agent.id)).data ?? []).toEqual([]);
    expect((await client.from('agents').insert({ ...RAIL_SCOUT, owner_id: ann.id })).error.code).toBe('42501');
    expect((await client.from('agents').insert({ ...RAIL_SCOUT, owner_id: null })).error.code).toBe('42501');
    await client.from('agents').update({ name: 'Taken' }).eq('id', agent.id);
    await client.from('agents').delete().eq('id', agent.id);
    await client.rpc('reset_agent_link', { agent: agent.id });
  }
  expect(await agentsOf(ann)).toContainEqual(agent);
});

test('each save is a revision, a change of visibility is none, and the last 20 stay', async () => {
  const agent = await addAgent(ann);
  expect(await changeAgent(ann, agent, { visibility: 'public' })).toMatchObject({ revision: 1 });
  for (let n = 2; n <= 22; n += 1) await changeAgent(ann, agent, { name: `Name ${n}` });

  const revisions = await revisionsOf(ann, agent);
  expect(revisions).toHaveLength(20);
  expect(revisions[0]).toMatchObject({ revision: 3, content: { name: 'Name 3', role: RAIL_SCOUT.role } });
  expect(revisions[0].content).not.toHaveProperty('visibility');
});
