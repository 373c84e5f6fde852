import { guardedFetch } from '../_shared/fetchGuard.js';
import { readPageBody } from '../_shared/pageText.js';
import { firstChars } from '../_shared/rules/text.js';

// Parsing time grows with the tag count, and a whole chat turn has to fit a hosted function's 2 s CPU limit.
const MAX_TAG_COUNT = 24_000;
const TAG_START_BYTE = '<'.charCodeAt(0);

function truncateToTagCount(bytes, maxTagCount) {
  let endIndex = -1;
  for (let tagCount = 0; tagCount <= maxTagCount; tagCount += 1) {
    endIndex = bytes.indexOf(TAG_START_BYTE, endIndex + 1);
    if (endIndex < 0) return bytes;
  }
  return bytes.subarray(0, endIndex);
}

/** Returns the leading text of each of `urls`, `maxChars` characters in total. An unreadable page gives ''. */
export function readPages(urls, maxChars) {
  async function readExcerpt(url) {
    const response = await guardedFetch(url);
    const bytes = truncateToTagCount(response.bytes, MAX_TAG_COUNT / urls.length);
    const { text } = await readPageBody({ ...response, bytes });
    return firstChars(text, Math.floor(maxChars / urls.length));
  }
  return Promise.all(urls.map((url) => readExcerpt(url).catch(() => '')));
}
