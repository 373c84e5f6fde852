import { addAgent } from '../support/agents.js';
import { messagesOf, say } from '../support/functions.js';
import { dataOf, guest, newId, newMember } from '../support/stack.js';
import { DOWN, modelRequests, standIn } from '../support/standIn.js';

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
