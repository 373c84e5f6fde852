// The PDF's fonts: Inter (© The Inter Project Authors) and Source Han Sans (© Adobe), both under the SIL Open Font
// License 1.1. A function's bundle holds the whole of each package that it imports from, so these are small ones.
import { readFileSync } from 'node:fs';
import '@expo-google-fonts/inter/package.json' with { type: 'json' };
import sourceHanSans from '@librescore/fonts';
import { create } from 'fontkit';
import { embedFont } from './embedFont.js';

const inter = (weight) => new URL(import.meta.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));

// A character is set in the first of these that has it. A file that serves both weights is thickened for bold.
const FONTS = [
  { file: inter('400Regular'), weights: ['regular'] },
  { file: inter('700Bold'), weights: ['bold'] },
  { file: sourceHanSans.CN, weights: ['regular', 'bold'] },
  { file: sourceHanSans.KR, weights: ['regular', 'bold'] },
];

/**
 * Embeds the fonts that the sets of characters `{regular, bold}` need. Returns a map for each weight, from a character
 * to its `{font, code, thickened}`. One that no font has is left out.
 */
export function embedFonts(pdf, wanted) {
  const glyphs = { regular: new Map(), bold: new Map() };
  for (const { file, weights } of FONTS) {
    const lacking = (weight) => [...wanted[weight]].filter((char) => !glyphs[weight].has(char));
    const chars = [...new Set(weights.flatMap(lacking))];
    if (chars.length === 0) continue;

    const source = create(readFileSync(file));
    const held = (char) => source.hasGlyphForCodePoint(char.codePointAt(0));
    const { object: font, codes } = embedFont(pdf, source, chars.filter(held));
    for (const weight of weights) {
      const thickened = weight !== weights[0];
      for (const char of lacking(weight).filter(held))
        glyphs[weight].set(char, { font, code: codes.get(char), thickened });
    }
  }
  return glyphs;
}
