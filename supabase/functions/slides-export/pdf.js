import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { textsOf } from '../_shared/rules/slideLayout.js';
import { SLIDE } from '../_shared/rules/slideTemplates.js';
import { fontsFor } from './fonts.js';

// Joiners, soft hyphens and the like come along with pasted text, and have no shape to miss.
const charsOf = (text) => [...text.replace(/\p{Default_Ignorable_Code_Point}/gu, '')];
const charsIn = (block) => charsOf(block.paragraphs.join(''));

/** Returns `fontOf(block, char)` for all the text of a deck. */
async function loadFonts(layouts) {
  const blocks = layouts.flatMap(textsOf);
  const textIn = (bold) => blocks.flatMap((block) => (block.bold === bold ? charsIn(block) : []));
  const [regular, heavy] = [await fontsFor(textIn(false), 400), await fontsFor(textIn(true), 700)];
  return (block, char) => (block.bold ? heavy : regular).get(char);
}

function firstUnprintable(layouts, fontOf) {
  for (const [index, layout] of layouts.entries()) {
    const missing = textsOf(layout).flatMap((block) => charsIn(block).filter((char) => !fontOf(block, char)));
    if (missing.length > 0) return { page: index + 1, characters: [...new Set(missing)] };
  }
}

function drawShape(pdf, { kind, fill, box: [x, y, width, height] }) {
  if (kind === 'rect') pdf.rect(x, y, width, height);
  else pdf.ellipse(x + width / 2, y + height / 2, width / 2, height / 2);
  pdf.fill(fill);
}

/** A line as stretches that each have one font. */
function runsOf(text, fontOf) {
  const runs = [];
  for (const char of charsOf(text)) {
    const font = fontOf(char);
    if (runs.at(-1)?.font === font) runs.at(-1).text += char;
    else runs.push({ font, text: char });
  }
  return runs;
}

function drawText(pdf, block, fontOf) {
  block.dots.forEach((dot) => drawShape(pdf, dot));
  pdf.fillColor(block.color);
  for (const line of block.lines) {
    let { x } = line;
    for (const { font, text } of runsOf(line.text, (char) => fontOf(block, char))) {
      pdf.font(font, block.size).text(text, x, line.y, { lineBreak: false, baseline: 'alphabetic' });
      x += pdf.widthOfString(text);
    }
  }
  if (block.link) pdf.link(...block.box, block.link);
}

function drawPicture(pdf, { box, bytes }) {
  const [x, y, ...cover] = box;
  pdf.save();
  pdf.rect(...box).clip();
  pdf.image(bytes.buffer, x, y, { cover, align: 'center', valign: 'center' });
  pdf.restore();
}

export async function write(layouts, title) {
  const fontOf = await loadFonts(layouts);
  const unprintable = firstUnprintable(layouts, fontOf);
  if (unprintable) return { unprintable };

  const pdf = new PDFDocument({ autoFirstPage: false, font: null, info: { Title: title, Creator: 'Castlark' } });
  for (const layout of layouts) {
    pdf.addPage({ size: [SLIDE.width, SLIDE.height], margin: 0 });
    pdf.rect(0, 0, SLIDE.width, SLIDE.height).fill(layout.ground);
    layout.shapes.forEach((shape) => drawShape(pdf, shape));
    if (layout.picture) drawPicture(pdf, layout.picture);
    textsOf(layout).forEach((block) => drawText(pdf, block, fontOf));
  }
  pdf.end();
  return { bytes: await buffer(pdf) };
}
