import { agentText, CATEGORIES } from '../../supabase/functions/_shared/rules/agent.js';
import { addAgent, changeAgent } from '../support/agents.js';
import { say } from '../support/functions.js';
import { dataOf, guest, newMember, service, uniqueWord } from '../support/stack.js';

let ann;
let bob;
beforeAll(async () => {
  [ann, bob] = [await newMember(), await newMember()];
});

const publish = (fields) => addAgent(ann, { visibility: 'public', tagline: '', abilities: [], ...fields });
const search = (query, more, client = guest) => dataOf(client.rpc('search_agents', { query, ...more }));
const names = async (...args) => (await search(...args)).map(({ name }) => name);
const setUses = (agent, uses) => dataOf(service.from('agents').update({ use_count: uses }).eq('id', agent.id));

test('only public agents are listed, as cards without role, owner or link', async () => {
  const agent = await addAgent(ann);
  expect(await search(agent.name)).toEqual([]);
  await changeAgent(ann, agent, { visibility: 'shared' });
  expect(await search(agent.name)).toEqual([]);
  await changeAgent(ann, agent, { visibility: 'public' });

  const [card] = await search(agent.name);
  expect(Object.keys(card).sort().join()).toBe(
    'abilities,avatar_key,category,id,name,opener,starters,tagline,use_count',
  );
});

test.each([
  ['Café Crème', 'CREME cafe'],
  ['Ｆｕｌｌ Ｗｉｄｔｈ', 'width full'],
  ['Straßen Führer', 'strassen fuhrer'],
  ['Переводчик Стихов', 'СТИХ перевод'],
  ['Οδηγός Πόλης', 'ΟΔΗΓΟΣ'],
  ['旅行规划助手', '划'],
  ['旅行规划助手', '助手 旅行'],
  ['ｶﾞｲﾄﾞさん', 'ガイド'],
  ['여행 도우미', '우'],
  ['مُتَرْجِم عربي', 'مترجم'],
  ['100% Tutor', '%'],
  ['snake_case Pal', '_'],
  ['Back\\slash', '\\'],
  ['C++ (beta)', 'c++ (beta)'],
  ['Rocket 🚀', '🚀'],
  ['null', 'null'],
])('"%s" is found by "%s", and a plain agent is not', async (name, query) => {
  const mark = uniqueWord();
  await publish({ name, tagline: mark });
  await publish({ name: 'Plain', tagline: mark });
  expect(await names(`${query} ${mark}`)).toEqual([name]);
});

test('words may come from the name, the tagline and the abilities, but not the role', async () => {
  const mark = uniqueWord();
  await publish({ name: `Ferry ${mark}`, tagline: 'Island hopping', abilities: ['web_search', 'Timetables'] });
  expect(await names(`timetables island ${mark} web search`)).toEqual([`Ferry ${mark}`]);
  expect(await names(`${mark} flights`)).toEqual([]);
  expect(await names(mark, { category: 'study' })).toEqual([]);
});

test('an exact name comes first, then use count, across pages with no gap or repeat', async () => {
  const mark = uniqueWord();
  for (let n = 1; n <= 22; n += 1) await publish({ name: mark.toUpperCase() });
  for (let n = 1; n <= 23; n += 1) await setUses(await publish({ name: `${mark} ${n}` }), n);

  const cards = [];
  for (const size of [20, 20, 5]) {
    const page = await search(mark, { after: cards.at(-1) });
    expect(page).toHaveLength(size);
    cards.push(...page);
  }
  expect(new Set(cards.map(({ id }) => id)).size).toBe(45);
  expect(cards.slice(20, 24).map(({ name }) => name.toLowerCase())).toEqual([mark, mark, `${mark} 23`, `${mark} 22`]);
});

test('an over-long query is refused', async () => {
  expect((await guest.rpc('search_agents', { query: 'a'.repeat(201) })).error.code).toBe('22023');
});

test('a use is one member starting to chat, counted once', async () => {
  const agent = await publish();
  await say(bob, 'one', { agentId: agent.id });
  await say(bob, 'two', { agentId: agent.id });
  await dataOf(bob.client.from('threads').delete().eq('agent_id', agent.id));
  await say(bob, 'three', { agentId: agent.id });
  await say(await newMember(), 'four', { agentId: agent.id });
  expect(await search(agent.name)).toMatchObject([{ use_count: 2 }]);
});

test('a report hides the agent from the reporter alone, and is kept for whoever runs the backend', async () => {
  const agent = await publish();
  await dataOf(bob.client.rpc('report_agent', { agent: agent.id, reason: 'spam' }));

  expect(await names(agent.name, {}, bob.client)).toEqual([]);
  expect(await dataOf(bob.client.rpc('agent_by_id', { agent: agent.id }))).toEqual([]);
  expect(await names(agent.name)).toEqual([agent.name]);
  expect(await dataOf(service.from('agent_reports').select().eq('agent_id', agent.id))).toMatchObject([
    { reporter_id: bob.id, reason: 'spam' },
  ]);
  expect((await ann.client.from('agent_reports').select()).error.code).toBe('42501');
});

test('the house has ten complete agents in each category, with no owner and no invented uses', async () => {
  const house = await dataOf(service.from('agents').select().is('owner_id', null));
  expect(CATEGORIES.map((each) => house.filter(({ category }) => category === each).length)).toEqual(Array(6).fill(10));
  for (const agent of house) {
    expect(agentText.safeParse(agent).error).toBeUndefined();
    expect(agent).toMatchObject({ visibility: 'public', use_count: 0 });
    expect(
      Math.min(agent.tagline.length, agent.opener.length, agent.abilities.length, agent.starters.length),
    ).toBeGreaterThan(1);
  }
});
