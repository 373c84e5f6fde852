// A turn is `{number, question, answer}`. Either message may be missing: deleted, or never answered.
// A live turn is one that this device is asking, or last failed to: see `takeTurn`.

/** Messages, oldest first, as turns. While an answer is being made again, the earlier one stands and `next` is the new. */
export function turnsOf(messages) {
  const turns = new Map();
  for (const message of messages) {
    const turn = turns.get(message.turn) ?? { number: message.turn };
    const side = (message.role === 'user' && 'question') || (turn.answer ? 'next' : 'answer');
    turns.set(message.turn, { ...turn, [side]: message });
  }
  return [...turns.values()];
}

/** The answer in these pages of turns that the server is still writing, if any. */
export const unfinishedIn = (pages = []) =>
  pages
    .flat()
    .map(({ answer, next }) => next ?? answer)
    .find((answer) => answer?.status === 'streaming');

/** Pages of turns, newest page first, with each of the `fresh` turns put in its place or added at the end. */
export function withTurns(pages, fresh) {
  const newest = pages.find((page) => page.length > 0)?.at(-1).number ?? 0;
  const [latest = [], ...earlier] = pages.map((page) =>
    page.map((turn) => fresh.find(({ number }) => number === turn.number) ?? turn),
  );
  return [[...latest, ...fresh.filter(({ number }) => number > newest)], ...earlier];
}

export function withoutMessage(pages, id) {
  const othersIn = ({ question, answer, next }) => [question, answer, next].filter((each) => each && each.id !== id);
  return pages.map((page) => turnsOf(page.flatMap(othersIn)));
}

/** The server stores an unfinished answer only now and then, so this device may have `seen` more of it. */
export function withSeen(turn, seen) {
  const { id, text, sources, blocks, imageIds } = seen;
  if (turn.answer?.id !== id || turn.answer.status === 'done' || turn.answer.text.length > text.length) return turn;
  return { ...turn, answer: { ...turn.answer, text, sources, blocks, imageIds } };
}

/** The stored turns, oldest first, and after them the live turn's `question` until it is among them. */
export function rowsOf(pages = [], question) {
  const stored = [...pages].reverse().flat();
  return !question || stored.some((turn) => turn.question?.id === question.id) ? stored : [...stored, { question }];
}

/** Which of a turn's stored and live answers to show. After a failed regeneration it is the one `kept`, with the error. */
export function answerShown(stored, live) {
  if (!stored || !live) return stored ?? live;
  if (live.status !== 'failed') return live;
  return live.id === stored.id ? stored : { ...stored, status: 'failed', error: live.error, kept: stored.text !== '' };
}

/** Markdown as one line of plain words, for a list. It ends where a formula begins. */
export const previewOf = (text) =>
  text
    .replace(/(\$+[^$]*[\\^_=]|\\[([])[^]*/, '…')
    .replace(/[*`#>|]|\s?\[[\d, ]+\]|\]\([^)]*\)?|!?\[|-{3,}/g, '')
    .replace(/\s+/g, ' ')
    .trim();
