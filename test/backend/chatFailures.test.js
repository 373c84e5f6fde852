import { messagesOf, say } from '../support/functions.js';
import { recordedChat } from '../support/recorded.js';
import { dataOf, eventually, newId, newMember, restartBackend, service } from '../support/stack.js';
import { modelRequests, standIn } from '../support/standIn.js';

let ann;
beforeEach(async () => {
  ann = await newMember();
});

const recorded = (name, code) => [`the recorded ${name}`, code, { raw: recordedChat(name) }];
const refusing = (status, json) => ({ raw: { status, json } });
const frames = (...list) => ({ raw: { body: list.map((frame) => `data: ${frame}\n\n`).join('') } });
const WORD = '{"choices":[{"delta":{"content":"Hi"}}]}';

async function expectFailure(turn, code) {
  expect(turn.code).toBe(code);
  expect(turn.text).not.toContain('thought');
  expect(await messagesOf(ann, turn.threadId)).toMatchObject([{ text: 'hello' }, { status: 'failed', error: code }]);
}

test.each(['stream', 'stream-think-inline', 'plain'])(
  'the recorded %s is stored without its reasoning',
  async (name) => {
    await standIn.script('ai', { raw: recordedChat(name) });
    const { threadId, text } = await say(ann, 'hello');
    expect(text).toBe('Hello there, 你好!');
    expect((await messagesOf(ann, threadId))[1]).toMatchObject({ status: 'done', text });
  },
);

test.each([
  recorded('stream-empty', 'empty_reply'),
  recorded('stream-error-midway', 'context_full'),
  recorded('empty-length-in-reasoning', 'cut_off'),
  recorded('error-context', 'context_full'),
  ...['401', '503-loading', 'bad-json', 'bad-schema', 'no-messages'].map((name) =>
    recorded(`error-${name}`, 'unavailable'),
  ),
  [
    "vLLM's overflow",
    'context_full',
    refusing(400, { error: { message: "This model's maximum context length is 8" } }),
  ],
  ["vLLM's wrong key", 'unavailable', refusing(401, { error: 'Unauthorized' })],
  ['an error frame and then [DONE]', 'unavailable', frames(WORD, '{"error":{"message":"died"}}', '[DONE]')],
  ['an empty delta and then silence', 'unavailable', { deltas: [{ reasoning: 'A thought' }, 'Hi', {}], finish: null }],
  ['an abort', 'unavailable', { text: 'Hi', finish: 'abort' }],
  ['repetition', 'cut_off', { text: 'Hi Hi', finish: 'repetition' }],
  ["a proxy's 429", 'unavailable', { raw: { status: 429, body: 'Too Many Requests' } }],
  ['a web page', 'unavailable', { raw: { body: '<html>Welcome</html>' } }],
  ['a broken frame', 'unavailable', frames(WORD, '{"cho')],
])('%s fails the answer as %s, without a second try', async (label, code, reply) => {
  await standIn.script('ai', reply);
  await expectFailure(await say(ann, 'hello'), code);
  expect(await modelRequests()).toHaveLength(1);
});

test.each([
  ['has JSON switched off', { raw: { status: 403, body: 'Forbidden' } }],
  ['rejects the parameters', refusing(400, { error: 'No query' })],
  ['limits the caller', { raw: { status: 429, body: 'Too Many Requests' } }],
  ['breaks', refusing(500, {})],
  ['hangs up', { raw: { drop: true } }],
  ['answers with a web page', { raw: { body: '<html></html>' } }],
  ['answers other JSON', { raw: { json: { hello: 1 } } }],
  ['redirects', { raw: { status: 302, headers: { location: standIn.page('elsewhere') } } }],
  ['has no working engine', { results: [], unresponsive: [['duckduckgo', 'timeout']] }],
])('a search server that %s is a failure, not "no sources"', async (label, reply) => {
  await standIn.script('search', { ...reply, always: true });
  await expectFailure(await say(ann, 'hello', { searchMode: 'standard' }), 'unavailable');
  expect([...(await modelRequests()), ...(await standIn.requests('pages'))]).toEqual([]);
});

describe('across a restart of the backend', () => {
  afterAll(() => restartBackend());

  test('an answer that was streaming keeps its words, and fails once its lease runs out', async () => {
    const threadId = newId();
    await standIn.script('ai', { deltas: ['Half', { hold: 'never' }] });
    const end = say(ann, 'hello', { threadId }).catch(() => {});
    await eventually(async () => (await messagesOf(ann, threadId))[1]?.text);
    await restartBackend();
    await end;

    await dataOf(
      service
        .from('messages')
        .update({ lease_until: new Date(0) })
        .eq('thread_id', threadId),
    );
    expect((await messagesOf(ann, threadId))[1]).toMatchObject({
      text: 'Half',
      status: 'failed',
      error: 'interrupted',
    });
  });

  test('a model or a search server that never answers is given up on', async () => {
    await restartBackend({ secrets: { SERVICE_TIMEOUT_SECONDS: '1' } });
    await standIn.script('ai', { deltas: ['Hi', { hold: 'never' }] });
    await standIn.script('search', { hold: 'never' });
    const turns = await Promise.all(['off', 'standard'].map((searchMode) => say(ann, 'hello', { searchMode })));
    for (const turn of turns) await expectFailure(turn, 'unavailable');
  });
});
