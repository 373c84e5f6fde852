import fc from 'fast-check';
import { answerShown, previewOf, rowsOf, turnsOf, unfinishedIn, withoutMessage, withSeen, withTurns } from './turns';

const message = (turn, role, more) => ({ id: `${role}${turn}`, turn, role, text: 'Said', status: 'done', ...more });

const threads = fc
  .array(fc.subarray(['user', 'assistant']))
  .map((turns) => turns.flatMap((roles, index) => roles.map((role) => message(index + 1, role))));

const pagesOf = (turns) => [turns.slice(-3), turns.slice(0, -3)];
const messagesIn = (pages) => rowsOf(pages).flatMap(({ question, answer }) => [question, answer].filter(Boolean));

test('deleting a message leaves every other in order, and no empty turn', () => {
  fc.assert(
    fc.property(threads, fc.nat(20), (messages, place) => {
      const pages = withoutMessage(pagesOf(turnsOf(messages)), messages[place]?.id);
      expect(messagesIn(pages)).toEqual(messages.filter((_, index) => index !== place));
      expect(rowsOf(pages).every(({ question, answer }) => question ?? answer)).toBe(true);
    }),
  );
});

test('fresh turns replace the known ones and add the newer, each once', () => {
  fc.assert(
    fc.property(threads, fc.nat(10), fc.nat(10), (messages, known, overlap) => {
      const turns = turnsOf(messages);
      const from = Math.max(0, known - overlap);
      const fresh = turns.slice(from).map((turn) => ({ ...turn, fresh: true }));
      expect(rowsOf(withTurns(pagesOf(turns.slice(0, known)), fresh))).toEqual([...turns.slice(0, from), ...fresh]);
    }),
  );
});

test('an earlier answer stands while the next is written, and after that fails', () => {
  const next = message(1, 'assistant', { id: 'next', text: 'Ha', status: 'streaming' });
  const [turn] = turnsOf([message(1, 'user'), message(1, 'assistant'), next]);
  expect(unfinishedIn([[turn]])).toBe(next);
  expect(answerShown(turn.answer, undefined).text).toBe('Said');
  expect(answerShown(turn.answer, next)).toBe(next);
  expect(answerShown(turn.answer, { ...next, status: 'failed', error: 'cut_off' })).toMatchObject({
    text: 'Said',
    error: 'cut_off',
    kept: true,
  });
});

test('an answer that the server finished replaces the one whose stream dropped', () => {
  const stored = message(1, 'assistant');
  expect(answerShown(stored, { ...stored, text: 'Sa', status: 'failed' })).toBe(stored);
});

test('a stopped answer does not shrink to what was last stored', () => {
  const answer = message(1, 'assistant', { status: 'failed', error: 'stopped' });
  const seen = { id: answer.id, text: 'Said more', status: 'streaming' };
  expect(withSeen({ answer }, seen).answer).toMatchObject({ text: 'Said more', error: 'stopped', status: 'failed' });
  expect(withSeen({ answer }, { ...seen, id: 'other' }).answer).toBe(answer);
});

test.each([
  ['## Plan\n\n**Day 1** [2], see [the map](https://example.org/a', 'Plan Day 1, see the map'],
  ['| A | B |\n|---|---|', 'A B'],
  ['The root is $\\frac{1}{2}$ because', 'The root is …'],
  ['From $5 to $10', 'From $5 to $10'],
])('the preview of %j is %j', (text, preview) => {
  expect(previewOf(text)).toBe(preview);
});
