import { diffArrays } from 'diff';

// A word with the space before it. Chinese and Japanese have no spaces, so each of their characters is a word.
const WORD = /\s*(?:[\u2e80-\u9fff\uff00-\uffef]|[^\s\u2e80-\u9fff\uff00-\uffef]+)|\s+/g;
// Past this many edits, a text is shown as replaced whole: working out the rest would stall the screen.
const MOST_EDITS = 400;
const WORDS_AROUND = { same: 8, removed: 40, added: Infinity };

const kindOf = ({ added, removed }) => (added && 'added') || (removed && 'removed') || 'same';

/** How one list became another: runs of `{kind: 'same' | 'removed' | 'added', items}`. */
export function listDifference(before, after) {
  const runs = diffArrays(before, after, { maxEditLength: MOST_EDITS }) ?? [
    { removed: true, value: before },
    { added: true, value: after },
  ];
  return runs.filter(({ value }) => value.length > 0).map((run) => ({ kind: kindOf(run), items: run.value }));
}

export const wordDifference = (before, after) => listDifference(before.match(WORD) ?? [], after.match(WORD) ?? []);

/** A run of words as text. The middle of a long one is left out, unless it is new. */
export function abridged({ kind, items }) {
  const around = WORDS_AROUND[kind];
  return (items.length > around * 3 ? [...items.slice(0, around), ' …', ...items.slice(-around)] : items).join('');
}
