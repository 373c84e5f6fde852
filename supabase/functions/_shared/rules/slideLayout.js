// Places one slide's words and picture on its template. The preview, the PPT and the PDF each only draw the result.
import { siteOf } from './links.js';
import { SLIDE_TEMPLATES } from './slideTemplates.js';
import { oneLine } from './text.js';
import { fitText } from './textFit.js';

const PLAIN = { bold: false, bulleted: false, anchor: 'top', tone: 'soft', leading: 1.35, gap: 0, indent: 0 };
const TITLE = { ...PLAIN, bold: true, anchor: 'bottom', tone: 'ink', leading: 1.2 };
const FOOT = { ...PLAIN, y: 502, height: 20, size: 11 };

const FACES = {
  cover: {
    title: { ...TITLE, y: 60, height: 240, size: 52 },
    ruleY: 320,
    body: { ...PLAIN, y: 344, height: 142, size: 22, gap: 0.3 },
  },
  content: {
    title: { ...TITLE, y: 44, height: 96, size: 36 },
    ruleY: 156,
    body: { ...PLAIN, y: 184, height: 302, size: 24, gap: 0.6, indent: 1, bulleted: true },
  },
};

const MOST_COVER_LINES = 2;
const NUMBER_WIDTH = 36;
// In ems: how far below the middle of a line its baseline is, and how wide a bullet's dot.
const BASELINE = 0.36;
const DOT = 0.3;

// XML cannot hold these, and no font draws them.
const CONTROLS = /[\x00-\x1f\x7f-\x9f\ufffe\uffff]/g;
const printable = (text) => oneLine(text.replace(CONTROLS, ' ')).normalize();

function textBlock(texts, [x, width], style, colors) {
  const paragraphs = texts.map(printable).filter(Boolean);
  if (paragraphs.length === 0) return undefined;
  const { size, height, wrapped } = fitText(paragraphs, width, style.height, style);
  const [leading, gap, indent, dot] = [style.leading, style.gap, style.indent, DOT].map((ems) => ems * size);
  const { bold, anchor, bulleted } = style;

  const lines = [];
  const dots = [];
  let top = style.y + (anchor === 'bottom' ? style.height - height : 0);
  for (const paragraph of wrapped) {
    if (bulleted) dots.push({ kind: 'ellipse', fill: colors.accent, box: [x, top + (leading - dot) / 2, dot, dot] });
    for (const text of paragraph) {
      lines.push({ text: text.trim(), x: x + indent, y: top + leading / 2 + size * BASELINE });
      top += leading;
    }
    top += gap;
  }
  const box = [x, style.y, width, style.height];
  return { box, color: colors[style.tone], size, bold, anchor, leading, gap, indent, paragraphs, lines, dots };
}

/**
 * One slide as `{form, ground, shapes, picture?, texts: {title, body?, number?, credit?}}`.
 * Each text has its `paragraphs`, for a reader that wraps them in `box`, and its `lines` and `dots` already placed.
 * An opening slide of few words, or any slide that is only a title, gets the template's cover.
 */
export function layOutSlide({ templateId, slides, pictures }, index) {
  const { id, title, bullets } = slides[index];
  const picture = pictures[id];
  const face = bullets.length <= (index === 0 ? MOST_COVER_LINES : 0) ? 'cover' : 'content';
  const variant = picture ? 'pictured' : 'plain';
  const { colors, [variant]: form } = SLIDE_TEMPLATES[templateId][face];
  const [x, width] = form.column;
  const source = picture?.source?.url;
  const creditColumn = [x + NUMBER_WIDTH, width - NUMBER_WIDTH];

  return {
    form: `${face}, ${variant}`,
    ground: colors.ground,
    shapes: [...form.shapes, { kind: 'rect', fill: colors.accent, box: [x, FACES[face].ruleY, 56, 4] }],
    picture: picture ? { ...picture, box: form.frame } : undefined,
    texts: {
      title: textBlock([title], form.column, FACES[face].title, colors),
      body: textBlock(bullets, form.column, FACES[face].body, colors),
      number: textBlock(index > 0 ? [String(index + 1)] : [], [x, NUMBER_WIDTH], FOOT, colors),
      credit: source && {
        ...textBlock([`Picture: ${siteOf(source)}`], index > 0 ? creditColumn : form.column, FOOT, colors),
        link: source,
      },
    },
  };
}

export const layOutDeck = (deck) => deck.slides.map((slide, index) => layOutSlide(deck, index));

export const textsOf = (layout) => Object.values(layout.texts).filter(Boolean);
