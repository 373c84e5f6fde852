// A turn is `{number, question, answer}`. Either message may be missing: deleted, or never answered.

export const TURNS_PER_PAGE = 25;

/** Messages, oldest first, as turns. While an answer is being made again, the earlier one stands. */
export function turnsOf(messages) {
  const turns = new Map();
  for (const message of messages) {
    const side = message.role === 'user' ? 'question' : 'answer';
    turns.set(message.turn, { number: message.turn, [side]: message, ...turns.get(message.turn) });
  }
  return [...turns.values()];
}

/** Pages of turns, newest page first, with one turn put in its place or added at the end. */
export function withTurn(pages, turn) {
  const isSame = ({ number }) => number === turn.number;
  if (pages.some((page) => page.some(isSame)))
    return pages.map((page) => page.map((each) => (isSame(each) ? turn : each)));
  return [[...pages[0], turn], ...pages.slice(1)];
}

/** Markdown as one line of plain words, for a list. */
export const previewOf = (text) =>
  text
    .replace(/[*`#>|]|\[\d+\]|\]\([^)]*\)?|\[|-{3,}/g, '')
    .replace(/\s+/g, ' ')
    .trim();
