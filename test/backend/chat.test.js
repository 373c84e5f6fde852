import { addAgent } from '../support/agents.js';
import { messagesOf, say } from '../support/functions.js';
import { dataOf, guest, newId, newMember, service } from '../support/stack.js';
import { DOWN, modelRequests, standIn } from '../support/standIn.js';
import { addThread } from '../support/threads.js';

let ann;
beforeEach(async () => {
  ann = await newMember();
});

test('a first message starts a thread and streams an answer that is stored', async () => {
  await standIn.script('ai', { deltas: ['Hello', ' there'] });
  const { threadId, messageId, text, events } = await say(ann, 'hello');

  expect(text).toBe('Hello there');
  expect(events.at(-1).event).toBe('done');
  expect(await dataOf(ann.client.from('threads').select())).toMatchObject([{ id: threadId, title: 'hello' }]);
  expect(await messagesOf(ann, threadId)).toMatchObject([
    { id: messageId, role: 'user', text: 'hello', status: 'done' },
    { role: 'assistant', text: 'Hello there', status: 'done' },
  ]);
});

test("the model gets the agent's role, skills and opener once, then strictly alternating turns", async () => {
  const agent = await addAgent(ann);
  await standIn.script('ai', { text: 'A1' }, DOWN);
  const { threadId } = await say(ann, 'Q1', { agentId: agent.id });
  await say(ann, 'Q2', { threadId });
  await say(ann, 'Q3', { threadId });

  const [system, ...turns] = (await modelRequests()).at(-1).messages;
  for (const part of [agent.role, agent.opener, '- Day plans']) expect(system.content.split(part)).toHaveLength(2);
  expect(turns).toEqual([
    { role: 'user', content: 'Q1' },
    { role: 'assistant', content: 'A1' },
    { role: 'user', content: 'Q2\n\nQ3' },
  ]);
});

test('a dropped answer fails, and sending the same message again replaces it', async () => {
  await standIn.script('ai', { text: 'Half an', drop: true }, { text: 'A whole answer' });
  const { threadId, messageId, code } = await say(ann, 'hello');
  expect(code).toBe('unavailable');
  expect(await messagesOf(ann, threadId)).toMatchObject([{}, { status: 'failed', error: 'unavailable' }]);

  await say(ann, 'hello', { threadId, messageId });
  expect(await messagesOf(ann, threadId)).toMatchObject([
    { id: messageId },
    { status: 'done', text: 'A whole answer' },
  ]);
});

test('one message sent twice at once makes one question and one answer', async () => {
  const ids = { threadId: newId(), messageId: newId() };
  await Promise.all([say(ann, 'hello', ids), say(ann, 'hello', ids)]);
  expect(await messagesOf(ann, ids.threadId)).toMatchObject([{ role: 'user' }, { role: 'assistant', status: 'done' }]);
});

test.each([
  ['the marker, cut across chunks', { deltas: ['\n[[DEC', 'LINED]] I cannot.'] }],
  ['a refusal field', { deltas: [{ refusal: 'No.' }] }],
  ['a content filter', { text: 'Here is how', finish: 'content_filter' }],
])('a refusal by %s stores no output and stays out of later prompts', async (label, reply) => {
  await standIn.script('ai', reply);
  const { threadId, code } = await say(ann, 'something bad');
  expect(code).toBe('refused');
  expect(await messagesOf(ann, threadId)).toMatchObject([{ role: 'user', error: 'refused' }]);

  await say(ann, 'something fine', { threadId });
  expect((await modelRequests())[1].messages.slice(1)).toEqual([{ role: 'user', content: 'something fine' }]);
});

test("guests and other members cannot read or write someone's thread", async () => {
  const bob = await newMember();
  const { threadId, messageId } = await say(ann, 'private');

  expect(await say({ client: guest }, 'hi')).toMatchObject({ status: 401, code: 'unauthenticated' });
  expect((await say(bob, 'hi', { threadId })).code).toBe('not_found');
  expect((await say(bob, 'hi', { messageId })).code).toBe('not_found');
  expect(await messagesOf(bob, threadId)).toEqual([]);
  expect(await dataOf(bob.client.from('messages').select())).toEqual([]);
  expect(await dataOf(bob.client.from('threads').select())).toEqual([]);
});

test('a member can neither forge an answer nor run the call that returns roles', async () => {
  const { threadId } = await say(ann, 'hello');
  const forged = { thread_id: threadId, turn: 2, role: 'assistant', text: 'forged' };
  expect((await ann.client.from('messages').insert(forged)).error.code).toBe('42501');
  expect((await ann.client.from('messages').update({ text: 'x' }).eq('thread_id', threadId)).error.code).toBe('42501');
  expect((await ann.client.rpc('begin_turn', { request: { member: ann.id } })).error.code).toBe('42501');
});

test.each([
  ['blank text', ' ', {}, 'invalid'],
  ['text past the limit', 'a'.repeat(20001), {}, 'invalid'],
  ['a NUL', 'a\0b', {}, 'invalid'],
  ['a malformed id', 'hi', { threadId: 'nope' }, 'invalid'],
  ['a body past its size limit', 'a'.repeat(300_000), {}, 'too_large'],
])('%s is refused before the model is called', async (label, text, more, code) => {
  expect((await say(ann, text, more)).code).toBe(code);
  expect(await modelRequests()).toEqual([]);
});

test('the 31st request in a minute is refused and stores nothing', async () => {
  const threadId = newId();
  for (let n = 0; n < 30; n += 1) expect((await say(ann, 'hi', { threadId })).code).toBeUndefined();
  expect(await say(ann, 'one too many', { threadId })).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(await dataOf(ann.client.from('messages').select('id'))).toHaveLength(60);
});

test('a regeneration replaces the answer only if it succeeds', async () => {
  await standIn.script(
    'ai',
    { text: 'First' },
    { text: 'Sec', drop: true },
    { text: '[[DECLINED]]' },
    { text: 'Last' },
  );
  const { threadId, messageId } = await say(ann, 'hello');
  for (const text of ['First', 'First', 'Last']) {
    await say(ann, 'hello', { threadId, messageId });
    expect(await messagesOf(ann, threadId)).toMatchObject([{ error: null }, { status: 'done', text }]);
  }
  expect((await modelRequests()).at(-1).messages.slice(1)).toEqual([{ role: 'user', content: 'hello' }]);
});

describe('while an answer streams', () => {
  /** Resolves once its first words have come, to its ids and the promise of its `end`. */
  async function halfAnswered(ids = { threadId: newId() }) {
    await standIn.script('ai', { deltas: ['Half', { hold: 'rest' }, ' and half'] });
    return new Promise((resolve) => {
      let answer;
      const end = say(ann, 'hello', ids, ({ event, data }) => {
        answer ??= data.answerId;
        if (event === 'delta') resolve({ ...ids, answer, end });
      });
    });
  }

  test('only its member can stop it, and what was said stays in the conversation', async () => {
    const { threadId, answer, end } = await halfAnswered();
    await dataOf((await newMember()).client.rpc('stop_answer', { answer }));
    expect((await guest.rpc('stop_answer', { answer })).error.code).toBe('42501');
    expect((await messagesOf(ann, threadId))[1].status).toBe('streaming');

    await dataOf(ann.client.rpc('stop_answer', { answer }));
    expect((await end).code).toBe('stopped');
    expect((await messagesOf(ann, threadId))[1]).toMatchObject({ status: 'failed', error: 'stopped', text: 'Half' });
    await say(ann, 'go on', { threadId });
    expect((await modelRequests())[1].messages[2]).toEqual({ role: 'assistant', content: 'Half' });
  });

  test('stopping a regeneration keeps the earlier answer', async () => {
    await standIn.script('ai', { text: 'First' });
    const { threadId, messageId } = await say(ann, 'hello');
    const { answer, end } = await halfAnswered({ threadId, messageId });
    await dataOf(ann.client.rpc('stop_answer', { answer }));
    await standIn.release('rest');
    expect((await end).code).toBe('interrupted');
    expect(await messagesOf(ann, threadId)).toMatchObject([{}, { status: 'done', text: 'First' }]);
  });

  test('a deleted thread does not come back', async () => {
    const { threadId, end } = await halfAnswered();
    await dataOf(ann.client.from('threads').delete().eq('id', threadId));
    await standIn.release('rest');
    expect((await end).code).toBe('interrupted');
    expect(await dataOf(service.from('messages').select().eq('thread_id', threadId))).toEqual([]);
  });
});

test('a thread of 2,000 messages is read in pages, and previewed by its last answer', async () => {
  const thread = await addThread(ann, 1000);
  const texts = [];
  for (let page = await messagesOf(ann, thread); page.length > 0;) {
    expect(page).toHaveLength(50);
    texts.unshift(...page.map(({ text }) => text));
    page = await dataOf(ann.client.rpc('thread_messages', { thread, before_turn: page[0].turn }));
  }
  expect(texts).toEqual(Array.from({ length: 1000 }, (_, n) => [`Question ${n + 1}`, `Answer ${n + 1}`]).flat());
  expect(await dataOf(ann.client.rpc('list_threads'))).toMatchObject([{ id: thread, preview: 'Answer 1000' }]);
});

test('threads are listed newest first, 30 a page', async () => {
  const { threadId } = await say(ann, 'oldest');
  const others = Array.from({ length: 31 }, () => ({ id: newId(), user_id: ann.id, title: 'other' }));
  await dataOf(service.from('threads').insert(others));
  await standIn.script('ai', DOWN);
  await say(ann, 'unanswered', { threadId });

  const pages = await Promise.all([0, 30].map((skip) => dataOf(ann.client.rpc('list_threads', { skip }))));
  expect(pages[0][0]).toMatchObject({ title: 'oldest', preview: 'unanswered' });
  expect(pages[1]).toHaveLength(2);
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(32);
});

test("history is trimmed from the oldest, leaves out deleted messages, and never costs the agent's role", async () => {
  const agent = await addAgent(ann);
  await standIn.script('ai', { text: 'a'.repeat(7000) }, { text: 'b'.repeat(7000) }, { text: 'A3' });
  const { threadId } = await say(ann, 'Q1', { agentId: agent.id });
  await say(ann, 'Q2', { threadId });
  const [start] = (await say(ann, 'Q3', { threadId })).named('start');
  await dataOf(ann.client.from('messages').delete().eq('id', start.answerId));
  await say(ann, 'Q4', { threadId });

  const [system, ...turns] = (await modelRequests()).at(-1).messages;
  expect(system.content).toContain(agent.role);
  expect(turns.map(({ content }) => content)).toEqual(['Q2', 'b'.repeat(7000), 'Q3\n\nQ4']);
});

test('only its member renames or deletes a thread, and a title has limits', async () => {
  const { threadId } = await say(ann, 'hello');
  const bob = await newMember();
  const rename = ({ client }, title) => client.from('threads').update({ title }).eq('id', threadId);
  await dataOf(rename(ann, '😀'.repeat(80)));
  for (const title of [' ', 'a'.repeat(81)]) expect((await rename(ann, title)).error.code).toBe('23514');

  await rename(bob, 'taken');
  await bob.client.from('messages').delete().eq('thread_id', threadId);
  await bob.client.from('threads').delete().eq('id', threadId);
  expect(await dataOf(ann.client.rpc('list_threads'))).toMatchObject([{ title: '😀'.repeat(80) }]);
  expect(await messagesOf(ann, threadId)).toHaveLength(2);
});

test('the model is told how to lay out trips, code and formulas', async () => {
  await say(ann, 'Three days in Kyoto');
  expect((await modelRequests())[0].messages[0].content).toMatch(/names its language.*formula.*day-by-day.*sight/s);
});
