// Fits text to a box without a font at hand: a PPT is drawn in whatever fonts its reader has. So widths are
// estimates, in ems, that are on the wide side for Inter, Arial and the square characters of Chinese.

const WIDTHS = [
  [/[ ijlI.,:;'!‘’]/, 0.3],
  [/[frt()[\]/\\|]/, 0.38],
  [/[mwM]/, 0.9],
  [/[W@%]/, 1.02],
  [/[a-z"-]/, 0.61],
  [/[A-Z]/, 0.77],
  [/[!-~\u03b1-\u03c9\u0430-\u045f]/, 0.67],
  [/[\u2190-\u2bff\ud800-\udfff]/, 1.35],
];
// Readers put a little space between Chinese and Latin, and may set curly quotes as squares too.
const SQUARE = 1.06;
const BOLDER = 1.08;

const SQUARE_CHAR = '\\u2e80-\\ud7af\\uf900-\\uffef';
const OPENERS = '（《「『【“‘(';
const CLOSERS = '，。、；：？！）》」』】”’…,.;:?!)%';
// A line may break after a word or a Chinese character, but never so that punctuation leaves what it belongs to.
const UNBROKEN = new RegExp(`[${OPENERS}]*(?:[^ ${SQUARE_CHAR}]+|[^ ])[${CLOSERS}]* ?`, 'g');

const knownWidths = new Map();

function charWidth(char) {
  if (!knownWidths.has(char)) {
    const unaccented = char.normalize('NFD')[0];
    knownWidths.set(char, WIDTHS.find(([chars]) => chars.test(unaccented))?.[1] ?? SQUARE);
  }
  return knownWidths.get(char);
}

const measured = (text) => ({ text, ems: [...text].reduce((sum, char) => sum + charWidth(char), 0) });

function wrap(pieces, room) {
  const lines = [];
  let left = 0;
  for (const piece of pieces) {
    for (const { text, ems } of piece.ems > room ? [...piece.text].map(measured) : [piece]) {
      if (ems > left) {
        lines.push('');
        left = room;
      }
      lines[lines.length - 1] += text;
      left -= ems;
    }
  }
  return lines;
}

/**
 * The largest size, up to `style.size`, at which one-line `paragraphs` fit a box: `{size, height, wrapped}`, with the
 * lines of each paragraph in `wrapped`. The style's `leading`, `gap` between paragraphs and `indent` are in ems.
 */
export function fitText(paragraphs, width, most, style) {
  const { bold, leading, gap, indent } = style;
  const pieces = paragraphs.map((paragraph) => (paragraph.match(UNBROKEN) ?? []).map(measured));
  for (let { size } = style; ; size -= 1) {
    const room = (width / size - indent) / (bold ? BOLDER : 1);
    const wrapped = pieces.map((each) => wrap(each, room));
    const height = size * (wrapped.flat().length * leading + (wrapped.length - 1) * gap);
    if (height <= most || size === 1) return { size, height, wrapped };
  }
}
