import { Marked } from 'marked';
import { formulaSyntax } from './formulaSyntax';

const MOST_LEVELS = 24;

const citation = {
  name: 'citation',
  level: 'inline',
  tokenizer(source) {
    const found = /^\[\d{1,2}(, ?\d{1,2})*\](?!\()/.exec(source);
    return found ? { type: 'citation', raw: found[0] } : undefined;
  },
};

const markdown = new Marked({ gfm: true, breaks: true, extensions: [citation, ...formulaSyntax] });

const fits = (token, levels) =>
  levels > 0 && (token.items ?? token.tokens ?? []).every((inner) => fits(inner, levels - 1));

const asWritten = (raw) => ({ type: 'text', raw });

/** Markdown as marked's tokens. Whatever is nested too deeply to draw, or even to parse, stays as it was written. */
export function blocksOf(text) {
  try {
    return markdown.lexer(text).map((block) => (fits(block, MOST_LEVELS) ? block : asWritten(block.raw)));
  } catch {
    return [asWritten(text)];
  }
}
