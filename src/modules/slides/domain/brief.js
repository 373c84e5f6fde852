import { deckText, deckTopic, OCCASIONS, pageCount } from '#rules/deck';
import { problemWith } from '#rules/text';

/** What the first two steps collect. `pages` is the text of its field. */
export const EMPTY_BRIEF = { step: 'topic', request: '', pages: '10', audience: '', occasion: OCCASIONS[0] };

const SMALL_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const WORDS = {
  ...Object.fromEntries(SMALL_WORDS.split(' ').map((word, at) => [word, at + 1])),
  twenty: 20,
  thirty: 30,
};
const CHINESE_DIGITS = '一二三四五六七八九';

const WORD = `(?:${Object.keys(WORDS).join('|')})`;
const NAMED_COUNT = new RegExp(
  `(第 ?)?(\\d+(?:,\\d{3}|\\.\\d+)?|\\b${WORD}(?:-${WORD})?|[${CHINESE_DIGITS}十]+)[ -]?(?:(?:page|slide)s?\\b|[页頁]|[张張](?:幻|投影| ?ppt))`,
  'g',
);

function numberOf(text) {
  if (/\d/.test(text)) return Number(text.replace(/,/g, ''));
  if (/[a-z]/.test(text)) return text.split('-').reduce((sum, word) => sum + WORDS[word], 0);
  return [...text].reduce((sum, sign) => (sign === '十' ? (sum || 1) * 10 : sum + CHINESE_DIGITS.indexOf(sign) + 1), 0);
}

/**
 * The page count that a request names, if any. Of several, as in "this 80-page report in 8 slides", it is the last
 * that a deck can have. A lone one past the limits is returned too, so that the form says why it cannot be had.
 */
export function pagesNamedIn(request) {
  const plain = request
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\btwenty /g, 'twenty-');
  const counts = [...plain.matchAll(NAMED_COUNT)].filter(([, ordinal]) => !ordinal).map((match) => numberOf(match[2]));
  return counts.findLast((count) => pageCount.safeParse(count).success) ?? counts.findLast((count) => count > 2);
}

/** The change for a newly typed request. A page count set by hand stays until the request names a different one. */
export function requestChange(brief, request) {
  const named = pagesNamedIn(request);
  return named === pagesNamedIn(brief.request) ? { request } : { request, pages: String(named ?? EMPTY_BRIEF.pages) };
}

function pagesOf(brief) {
  const typed = brief.pages.normalize('NFKC').trim();
  return /^\d+$/.test(typed) ? Number(typed) : undefined;
}

export const briefProblems = (brief) => ({
  request: problemWith(deckTopic, brief),
  pages: problemWith(pageCount, pagesOf(brief)),
  audience: problemWith(deckText.audience, brief.audience),
});

export const toOutlineRequest = ({ step, ...brief }) => ({ ...brief, pages: pagesOf(brief) });
