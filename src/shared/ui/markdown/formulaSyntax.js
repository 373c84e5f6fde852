// Finds TeX in Markdown, for marked. Prices use the same signs, so what lies between them has to look like a formula.

// A formula has no blank line in it. The bound keeps an opening sign without a partner cheap.
const BODY = String.raw`((?:(?!\n\s*\n)[^$]){1,2000}?)`;
const GROUP = String.raw`\{(?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\})*\}`;

const between = (open, close) => new RegExp(`^ {0,3}${open.source}${BODY}(?:${close.source}|$)`);

const hasCommand = (tex) => /\\[a-z]+\{|[_^]\{|^\s*\\[a-z]/i.test(tex);
const hasSigns = (tex) => /[\\^_=]/.test(tex);
const isProse = (tex) => /[a-z]{3}\s|\s[a-z]{3}|[\u2e80-\uffef]|^\W*$|^\s*[),.]/.test(tex);
const isMaths = (tex) => hasSigns(tex) || !isProse(tex);

const DISPLAYED = [
  { pattern: between(/\$\$/, /\$\$(?!\$)/), fits: isMaths },
  { pattern: between(/\\\[/, /\\\]/), fits: (tex) => /[\\^_=+<>\n-]/.test(tex) },
  { pattern: /^(\\begin\{([a-z]+\*?)\}[^$]{1,2000}?\\end\{\2\})/i, fits: () => true },
];

const IN_LINE = [
  ...DISPLAYED,
  { pattern: between(/\\\(/, /\\\)/), fits: () => true },
  {
    pattern: between(/\$/, /\$(?![\w$])/),
    // Either no space inside the signs, or one at each.
    fits: (tex) =>
      tex === tex.trim() ? isMaths(tex) : /^ .+ $/.test(tex) && (hasSigns(tex) || /^ [a-z] $/i.test(tex)),
  },
  { pattern: new RegExp(String.raw`^(\\(?:boxed|d?frac|sqrt)(?:${GROUP})+)`), fits: () => true },
];

const tokenizerFor = (forms) => (source) => {
  for (const { pattern, fits } of forms) {
    const [raw, tex] = pattern.exec(source) ?? [];
    // At the end of a text that is still coming, the closing sign may be missing.
    const unclosed = raw !== tex && raw.endsWith(tex);
    if (raw && (unclosed ? hasCommand(tex) : fits(tex))) return { type: 'formula', raw, tex };
  }
  return undefined;
};

function firstOf(pattern, source) {
  const place = source.search(pattern);
  return place < 0 ? undefined : place;
}

export const formulaSyntax = [
  {
    name: 'formula',
    level: 'block',
    tokenizer(source) {
      const fenced = /^```math\n([^`]*)(?:```|$)/.exec(source);
      if (fenced) return { type: 'formula', raw: fenced[0], tex: fenced[1] };
      const token = tokenizerFor(DISPLAYED)(source);
      return token && /^ *(\n|$)/.test(source.slice(token.raw.length)) ? token : undefined;
    },
    // Ends a paragraph before a formula, whose own lines could otherwise be read as a list or a heading.
    start: (source) => firstOf(/\n {0,3}(\$\$|\\\[) *\n/, source.split('\n\n', 1)[0]),
  },
  {
    name: 'formula',
    level: 'inline',
    tokenizer: (source) => (/^[$\\]/.test(source) ? tokenizerFor(IN_LINE)(source) : undefined),
    start: (source) => firstOf(/\$/, source),
  },
];
