// The PDF's fonts: Inter (© The Inter Project Authors) and Noto Sans SC (© Adobe), both under the SIL Open Font
// License 1.1. Their packages hold each as slices by range of characters, which keeps the function's bundle small.
import { readFile } from 'node:fs/promises';
import latinRanges from '@fontsource-variable/inter/unicode.json' with { type: 'json' };
import chineseRanges from '@fontsource-variable/noto-sans-sc/unicode.json' with { type: 'json' };
import { create } from 'fontkit';
import subsetFont from 'subset-font';

/** A family's slices, from its list of ranges and the address of that list. The commonest characters come first. */
const slicesOf = (family, list, address) =>
  Object.entries(list)
    .reverse()
    .map(([name, ranges]) => ({
      ranges,
      file: new URL(`files/${family}-${name.replace(/[[\]]/g, '')}-wght-normal.woff2`, address),
    }));

const SLICES = [
  ...slicesOf('inter', latinRanges, import.meta.resolve('@fontsource-variable/inter/unicode.json')),
  ...slicesOf('noto-sans-sc', chineseRanges, import.meta.resolve('@fontsource-variable/noto-sans-sc/unicode.json')),
];

/** A CSS `unicode-range`, such as `U+20-7e,U+a9`, as a pattern. */
const patternOf = (ranges) => new RegExp(`[${ranges.replace(/,?(?:U\+)?([\da-f]+)/gi, '\\u{$1}')}]`, 'gu');

/** A map from each of some characters to a font of that weight which draws it. One that no font has is left out. */
export async function fontsFor(chars, weight) {
  const fonts = new Map();
  const lacking = new Set(chars);
  for (const { ranges, file } of SLICES) {
    const wanted = lacking.size > 0 && [...lacking].join('').match(patternOf(ranges));
    if (!wanted) continue;
    const options = { targetFormat: 'sfnt', variationAxes: { wght: weight }, dropTables: ['GSUB'] };
    const font = create(await subsetFont(await readFile(file), wanted.join(''), options));
    // A slice's ranges promise more than it holds, and it may be left with only the glyph for "missing".
    for (const char of font.numGlyphs > 1 ? wanted : []) {
      if (font.hasGlyphForCodePoint(char.codePointAt(0)) && lacking.delete(char)) fonts.set(char, font);
    }
  }
  return fonts;
}
