import { guardedFetch } from '../_shared/fetchGuard.js';
import { pageText } from '../_shared/pageText.js';
import { firstChars } from '../_shared/rules/text.js';

// Parsing costs CPU by the tag, and all of one answer must fit in a hosted function's two seconds.
const MOST_TAGS = 12_000;
const TAG_OPENER = '<'.charCodeAt(0);

function firstTags(bytes, most) {
  let end = -1;
  for (let count = 0; count <= most; count += 1) {
    end = bytes.indexOf(TAG_OPENER, end + 1);
    if (end < 0) return bytes;
  }
  return bytes.subarray(0, end);
}

/** The start of each page's text, `chars` characters in all. A page that cannot be read gives none. */
export function readPages(urls, chars) {
  async function read(url) {
    const page = await guardedFetch(url);
    const { text } = await pageText({ ...page, bytes: firstTags(page.bytes, MOST_TAGS / urls.length) });
    return firstChars(text, Math.floor(chars / urls.length));
  }
  return Promise.all(urls.map((url) => read(url).catch(() => '')));
}
