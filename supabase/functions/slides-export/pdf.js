import { Readable } from 'node:stream';
import PDFDocument from 'pdfkit';
import { textsOf } from '../_shared/rules/slideLayout.js';
import { SLIDE } from '../_shared/rules/slideTemplates.js';
import { typesetter } from './pdfText.js';

function drawShape(pdf, { kind, fill, box: [x, y, width, height] }) {
  if (kind === 'rect') pdf.rect(x, y, width, height);
  else pdf.ellipse(x + width / 2, y + height / 2, width / 2, height / 2);
  pdf.fill(fill);
}

function drawPicture(pdf, box, bytes) {
  const [x, y, ...cover] = box;
  pdf.save();
  pdf.rect(...box).clip();
  pdf.image(bytes, x, y, { cover, align: 'center', valign: 'center' });
  pdf.restore();
}

async function drawPage(pdf, layout, text, readPicture) {
  const { ground, shapes, picture } = layout;
  const blocks = textsOf(layout);
  pdf.addPage({ size: [SLIDE.width, SLIDE.height], margin: 0 });
  pdf.rect(0, 0, SLIDE.width, SLIDE.height).fill(ground);
  for (const shape of [...shapes, ...blocks.flatMap(({ dots }) => dots)]) drawShape(pdf, shape);
  if (picture) drawPicture(pdf, picture.box, await readPicture(picture));
  for (const block of blocks) {
    text.draw(block);
    if (block.link) pdf.link(...block.box, block.link);
  }
}

export async function write(layouts, { title, readPicture }) {
  const pdf = new PDFDocument({ autoFirstPage: false, font: null, info: { Title: title, Creator: 'Castlark' } });
  const text = typesetter(pdf, layouts.flatMap(textsOf));
  for (const [index, layout] of layouts.entries()) {
    const characters = [...new Set(textsOf(layout).flatMap(text.missingIn))];
    if (characters.length > 0) return { unprintable: { page: index + 1, characters } };
  }

  for (const layout of layouts) await drawPage(pdf, layout, text, readPicture);
  pdf.end();
  // As a stream, the file is uploaded without being copied.
  return { bytes: Readable.toWeb(pdf) };
}
