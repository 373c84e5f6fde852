// The parsers are imported on first use, so a chat turn that reads no page does not load them.
import { Buffer } from 'node:buffer';
import { Failure } from './rules/failure.js';
import { siteOf } from './rules/links.js';
import { storable } from './rules/text.js';

const MAX_PAGE_BYTES = 2 * 1024 * 1024;
// Readability's run time is proportional to `totalDepth`. Above this value it exceeds a function's CPU limit.
const MAX_READABILITY_TOTAL_DEPTH = 50_000;

const joinLines = (lines) => lines.map((line) => line.text).join('\n');

async function extractArticle(html) {
  const { extractHtmlText } = await import('./htmlText.js');
  const { title, lines, totalDepth } = extractHtmlText(html);
  if (totalDepth > MAX_READABILITY_TOTAL_DEPTH) return { title, text: joinLines(lines) };

  const [{ Readability }, { parseHTML }] = await Promise.all([import('@mozilla/readability'), import('linkedom')]);
  const article = new Readability(parseHTML(html).document).parse();
  return { title: article?.title, text: article ? joinLines(extractHtmlText(article.content).lines) : '' };
}

async function extractUnlinkedLines(html) {
  const { extractHtmlText } = await import('./htmlText.js');
  const { title, lines } = extractHtmlText(html);
  return { title, text: joinLines(lines.filter((line) => !line.isLinkOnly)) };
}

/** linkedom, unlike a browser, does not insert omitted `<html>` and `<body>` elements. */
function addOmittedBody(html) {
  return /<html[\s>]/i.test(html) && /<body[\s>]/i.test(html) ? html : `<html><body>${html}</body></html>`;
}

async function readPage({ url, contentType, bytes }, extractFromHtml) {
  if (contentType && !/^text\/|xhtml/i.test(contentType)) throw new Failure('no_text');
  if (bytes.length > MAX_PAGE_BYTES) throw new Failure('page_too_large');
  const { decodeBuffer } = await import('encoding-sniffer');
  const decoded = decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType)?.[1],
    defaultEncoding: 'utf-8',
  });
  const isPlainText = /^text\/(?!html)/i.test(contentType);
  const page = isPlainText ? { text: decoded } : await extractFromHtml(addOmittedBody(decoded));
  const text = storable(page.text)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .trim();
  if (!text) throw new Failure('no_text');
  return { title: page.title || siteOf(url), text };
}

/** Returns the `{title, text}` of the main article in a `guardedFetch` response. */
export const readPageArticle = (response) => readPage(response, extractArticle);

/**
 * Returns the `{title, text}` of a `guardedFetch` response, without its link-only lines such as menus.
 * It skips Readability, so that several pages fit in one function's CPU limit.
 */
export const readPageBody = (response) => readPage(response, extractUnlinkedLines);
