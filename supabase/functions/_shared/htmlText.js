import { Parser } from 'htmlparser2';
import { Failure } from './rules/failure.js';

// The parser's time per tag grows with the nesting depth.
const MAX_NESTING_DEPTH = 10_000;

const BLOCK_TAGS = new Set('p div br li dt dd tr pre blockquote figcaption main h1 h2 h3 h4 h5 h6'.split(' '));
const CELL_TAGS = new Set(['td', 'th']);
const EXCLUDED_TAGS = ['title', 'script', 'style', 'noscript', 'template', 'svg', 'nav', 'footer'];

/**
 * Extracts the text of `html` in one pass, without building a DOM. Returns:
 *   title       the text of the `<title>` element
 *   lines       one `{text, isLinkOnly}` per block; only the lines inside `<main>` if it contains text
 *   totalDepth  the sum of the nesting depths of all elements
 */
export function extractHtmlText(html) {
  const openCountByTag = new Map();
  const isInside = (tag) => openCountByTag.get(tag) > 0;
  const lines = [];
  let title = '';
  let isInLink = false;
  let depth = 0;
  let totalDepth = 0;

  function startLine() {
    lines.push({ text: '', isLinkOnly: true, isInMain: isInside('main') });
  }

  function openTag(tag, attributes) {
    depth += 1;
    totalDepth += depth;
    if (depth > MAX_NESTING_DEPTH) throw new Failure('page_too_nested');
    openCountByTag.set(tag, (openCountByTag.get(tag) ?? 0) + 1);
    if (tag === 'a') isInLink = 'href' in attributes;
    if (BLOCK_TAGS.has(tag)) startLine();
  }

  function closeTag(tag) {
    depth -= 1;
    openCountByTag.set(tag, openCountByTag.get(tag) - 1);
    if (tag === 'a') isInLink = false;
    if (BLOCK_TAGS.has(tag)) startLine();
    if (CELL_TAGS.has(tag)) appendText(' ');
  }

  function appendText(text) {
    if (isInside('title') && !isInside('svg')) title += text;
    if (EXCLUDED_TAGS.some(isInside)) return;
    const line = lines.at(-1);
    line.text += isInside('pre') ? text : text.replaceAll('\n', ' ');
    if (!isInLink && text.trim()) line.isLinkOnly = false;
  }

  startLine();
  new Parser({ onopentag: openTag, onclosetag: closeTag, ontext: appendText }).end(html);

  const textLines = lines.filter((line) => line.text.trim());
  const mainLines = textLines.filter((line) => line.isInMain);
  return { title: title.trim(), lines: mainLines.length > 0 ? mainLines : textLines, totalDepth };
}
