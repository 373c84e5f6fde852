import { Buffer } from 'node:buffer';
import { Failure } from './rules/failure.js';
import { siteOf } from './rules/links.js';
import { storable } from './rules/text.js';

const MOST_PAGE_BYTES = 2 * 1024 * 1024;
const MOST_TOTAL_DEPTH = 50_000;

const LINE_END = '\u2029';
const LINE_ENDERS = 'p, div, br, li, dt, dd, tr, pre, blockquote, figcaption, h1, h2, h3, h4, h5, h6';
const NOT_TEXT = 'head, title, script, style, noscript, template, svg, nav, footer';

/** Finding the article takes time in step with this: the depths of all elements, added up. */
function totalDepth(document) {
  const depths = new Map();
  let total = 0;
  for (const element of document.querySelectorAll('*')) {
    depths.set(element, (depths.get(element.parentNode) ?? 0) + 1);
    total += depths.get(element);
  }
  return total;
}

function wholePage(document) {
  const title = document.querySelector('title')?.textContent.trim();
  document.querySelectorAll(NOT_TEXT).forEach((element) => element.remove());
  return { title, content: document.querySelector('main') ?? document.documentElement };
}

/** An element's text, with its lines ending where a browser would end them, not where its source does. */
function shownText(content) {
  for (const code of content.querySelectorAll('pre')) code.textContent = code.textContent.replaceAll('\n', LINE_END);
  for (const block of content.querySelectorAll(LINE_ENDERS)) block.after(LINE_END);
  for (const cell of content.querySelectorAll('td, th')) cell.after(' ');
  return content.textContent.replaceAll('\n', ' ').replaceAll(LINE_END, '\n');
}

async function readArticle(html) {
  // Loaded on first use, so that a chat without links does not wait for them.
  const [{ Readability }, { parseHTML }] = await Promise.all([import('@mozilla/readability'), import('linkedom')]);
  // Unlike a browser, this parser adds no body to a page that leaves the tag out.
  const { document } = parseHTML(
    /<html[\s>]/i.test(html) && /<body[\s>]/i.test(html) ? html : `<html><body>${html}</body></html>`,
  );
  const article =
    totalDepth(document) > MOST_TOTAL_DEPTH
      ? wholePage(document)
      : new Readability(document, { serializer: (element) => element }).parse();
  return { title: article?.title, text: article ? shownText(article.content) : '' };
}

/** The readable `{title, text}` of a page that `guardedFetch` brought. */
export async function pageText({ url, contentType, bytes }) {
  if (contentType && !/^text\/|xhtml/i.test(contentType)) throw new Failure('no_text');
  if (bytes.length > MOST_PAGE_BYTES) throw new Failure('page_too_large');
  const { decodeBuffer } = await import('encoding-sniffer');
  const decoded = decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType)?.[1],
    defaultEncoding: 'utf-8',
  });
  const page = /^text\/(?!html)/i.test(contentType) ? { text: decoded } : await readArticle(decoded);
  const text = storable(page.text)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .trim();
  if (!text) throw new Failure('no_text');
  return { title: page.title || siteOf(url), text };
}
