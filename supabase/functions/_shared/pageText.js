import { Buffer } from 'node:buffer';
import { Failure } from './rules/failure.js';
import { siteOf } from './rules/links.js';
import { storable } from './rules/text.js';

const LINE_ENDERS = 'p, div, br, li, tr, pre, blockquote, h1, h2, h3, h4, h5, h6';

async function readArticle(html) {
  // Loaded on first use, so that a chat without links does not wait for them.
  const [{ Readability }, { parseHTML }] = await Promise.all([import('@mozilla/readability'), import('linkedom')]);
  // Unlike a browser, this parser adds no body to a page that leaves the tag out.
  const { document } = parseHTML(/<body[\s>]/i.test(html) ? html : `<html><body>${html}</body></html>`);
  const article = new Readability(document, { serializer: (element) => element }).parse();
  article?.content.querySelectorAll(LINE_ENDERS).forEach((element) => element.after('\n'));
  article?.content.querySelectorAll('td, th').forEach((element) => element.after(' '));
  return { title: article?.title, text: article?.content.textContent ?? '' };
}

/** The readable `{title, text}` of a page that `guardedFetch` brought. */
export async function pageText({ url, contentType, bytes }) {
  if (contentType && !/^text\/|xhtml/i.test(contentType)) throw new Failure('no_text');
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
