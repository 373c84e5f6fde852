import { Marked } from 'marked';

const citation = {
  name: 'citation',
  level: 'inline',
  tokenizer(source) {
    const found = /^\[(\d{1,2})\](?!\()/.exec(source);
    return found ? { type: 'citation', raw: found[0], number: Number(found[1]) } : undefined;
  },
};

const markdown = new Marked({ gfm: true, breaks: true, extensions: [citation] });

export const blocksOf = (text) => markdown.lexer(text);
