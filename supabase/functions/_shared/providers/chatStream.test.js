import fc from 'fast-check';
import { recordedChat, recordedChats } from '../../../../test/support/recorded.js';
import { explainModelError, readChatStream } from './chatStream.js';

const HELLO = { text: 'Hello there, 你好!', toolCalls: [] };
const SEARCH = { text: '', toolCalls: [{ name: 'web_search', arguments: '{"query": "latest Mars news"}' }] };

const REPLIES = {
  plain: HELLO,
  'named-tool-choice': HELLO,
  stream: HELLO,
  'stream-think-inline': HELLO,
  tool: SEARCH,
  'stream-tool': SEARCH,
  'json-schema': { text: '{"title": "Mars", "points": ["one", "two"]}' },
  'json-schema-cut': { code: 'cut_off' },
  'empty-length-in-reasoning': { code: 'cut_off', shown: '' },
  'stream-empty': { code: 'empty_reply', shown: '' },
  'stream-error-midway': { code: 'context_full', shown: 'HelloHello' },
};

const ERRORS = {
  'error-401': undefined,
  'error-503-loading': undefined,
  'error-bad-json': undefined,
  'error-bad-schema': undefined,
  'error-no-messages': undefined,
  'error-context': 'context_full',
  'error-image': 'no_vision',
};

/** Reads a body that arrives in pieces of `size` bytes. */
async function read(body, size = Infinity) {
  const bytes = Buffer.from(body);
  const stream = new ReadableStream({
    start(controller) {
      for (let start = 0; start < bytes.length; start += size) controller.enqueue(bytes.subarray(start, start + size));
      controller.close();
    },
  });
  let shown = '';
  const outcome = await readChatStream(stream, (text) => (shown += text)).catch(({ code }) => ({ code }));
  return { ...outcome, shown };
}

test('every recording has an expected ending', () => {
  expect(recordedChats().sort()).toEqual(Object.keys({ ...REPLIES, ...ERRORS }).sort());
});

test.each(Object.entries(REPLIES))('the recorded %s ends the same wherever it is cut into pieces', (name, ending) =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 5, max: 900 }), async (size) => {
      expect(await read(recordedChat(name).body, size)).toMatchObject({
        shown: ending.text ?? expect.any(String),
        ...ending,
      });
    }),
    { numRuns: 15 },
  ),
);

test.each(Object.entries(ERRORS))('the recorded %s is explained as %s', (name, code) => {
  expect(explainModelError(recordedChat(name).body)).toBe(code);
});

test('a stream that stops anywhere before its finish reason is no answer, and shows no reasoning', () => {
  const { body } = recordedChat('stream-think-inline');
  return fc.assert(
    fc.asyncProperty(fc.nat(body.indexOf('"stop"')), async (length) => {
      const { code, shown } = await read(body.slice(0, length));
      expect(code).toBe('unavailable');
      expect(HELLO.text.startsWith(shown)).toBe(true);
    }),
  );
});
