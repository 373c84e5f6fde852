import { embedFonts } from './fonts.js';

const THICKENED_EMS = 0.035;

// Joiners, soft hyphens and the like come along with pasted text, and have no shape to miss.
const visible = (text) => text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
const charsIn = (blocks) => new Set(visible(blocks.flatMap(({ paragraphs }) => paragraphs).join('')));

/** A line as stretches that each have one font. */
function runsOf(text, glyphs) {
  const runs = [];
  for (const char of visible(text)) {
    const glyph = glyphs.get(char);
    if (runs.at(-1)?.font === glyph.font) runs.at(-1).code += glyph.code;
    else runs.push({ ...glyph });
  }
  return runs;
}

/** Readies a PDF for some blocks of text. Returns `missingIn(block)`, the characters that no font has, and `draw`. */
export function typesetter(pdf, blocks) {
  const { regular, bold } = embedFonts(pdf, {
    regular: charsIn(blocks.filter((block) => !block.bold)),
    bold: charsIn(blocks.filter((block) => block.bold)),
  });
  const glyphsFor = (block) => (block.bold ? bold : regular);

  function drawLine(block, { text, x, y }) {
    const shown = runsOf(text, glyphsFor(block)).map(({ font, code, thickened }) => {
      pdf.page.fonts[`F${font.id}`] = font;
      return `/F${font.id} ${block.size} Tf ${thickened ? 2 : 0} Tr <${code}> Tj`;
    });
    // PDFKit turns the page so that y runs down; the text matrix turns the letters back.
    pdf.addContent(`BT 1 0 0 -1 ${x} ${y.toFixed(2)} Tm ${shown.join(' ')} ET`);
  }

  return {
    missingIn: (block) => [...charsIn([block])].filter((char) => !glyphsFor(block).has(char)),
    draw(block) {
      pdf.fillColor(block.color).strokeColor(block.color);
      pdf.lineWidth(block.size * THICKENED_EMS);
      block.lines.forEach((line) => drawLine(block, line));
    },
  };
}
