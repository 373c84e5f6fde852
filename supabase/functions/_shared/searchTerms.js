import { countChars, firstChars } from './rules/text.js';

const WORDS_FROM_EACH_END = 40;

const segmenter = new Intl.Segmenter('und', { granularity: 'word' });

/**
 * What to look for in a text that might answer a question, in any script: each word, its start (which other forms of
 * it share), and each pair of words. In a very long message, the question itself is at one of the ends.
 */
export function searchTerms(question) {
  const words = [];
  for (const { segment, index, isWordLike } of segmenter.segment(question)) {
    if (isWordLike) words.push({ word: segment, start: index, end: index + segment.length });
  }
  const terms = words.flatMap(({ word, start, end }, at) =>
    at < WORDS_FROM_EACH_END || at >= words.length - WORDS_FROM_EACH_END
      ? [word, firstChars(word, Math.ceil(countChars(word) * 0.66)), question.slice(start, words[at + 1]?.end ?? end)]
      : [],
  );
  return [...new Set(terms)];
}
