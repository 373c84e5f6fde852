// PDFKit's own text runs a full shaping engine, which takes a long deck past a function's memory. Slides need only
// one glyph for each character, so their fonts are embedded here, as PDF 32000 §9.7 describes.

const hex = (number) => number.toString(16).padStart(4, '0');

const utf16 = (char) => char.replace(/[^]/g, (unit) => hex(unit.charCodeAt(0)));

/** The table by which a reader copies and searches text. */
const unicodeMap = (glyphs) =>
  [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap /CMapName /Slides def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...glyphs.map(({ id, char }) => `1 beginbfchar <${hex(id)}> <${utf16(char)}> endbfchar`),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');

/** Embeds some characters of a fontkit font. Returns the PDF's `object` for it, and `codes` by character. */
export function embedFont(pdf, font, chars) {
  function add(dictionary, stream) {
    const object = pdf.ref(dictionary);
    object.end(stream);
    return object;
  }

  const scaled = (units) => Math.round((units * 1000) / font.unitsPerEm);
  const subset = font.createSubset();
  const glyphs = chars.map((char) => {
    const glyph = font.glyphForCodePoint(char.codePointAt(0));
    return { char, id: subset.includeGlyph(glyph), width: scaled(glyph.advanceWidth) };
  });

  const name = `SLIDES+${font.postscriptName}`;
  const isCompact = Boolean(font['CFF ']);
  const file = add(isCompact ? { Subtype: 'CIDFontType0C' } : {}, subset.encode());
  const { minX, minY, maxX, maxY } = font.bbox;
  const descriptor = add({
    Type: 'FontDescriptor',
    FontName: name,
    Flags: 4,
    FontBBox: [minX, minY, maxX, maxY].map(scaled),
    Ascent: scaled(font.ascent),
    Descent: scaled(font.descent),
    CapHeight: scaled(font.capHeight),
    ItalicAngle: 0,
    StemV: 0,
    [isCompact ? 'FontFile3' : 'FontFile2']: file,
  });
  const glyphFont = add({
    Type: 'Font',
    ...(isCompact ? { Subtype: 'CIDFontType0' } : { Subtype: 'CIDFontType2', CIDToGIDMap: 'Identity' }),
    BaseFont: name,
    // PDFKit writes a plain string as a name, and a String object as a string.
    CIDSystemInfo: { Registry: Object('Adobe'), Ordering: Object('Identity'), Supplement: 0 },
    FontDescriptor: descriptor,
    W: glyphs.flatMap(({ id, width }) => [id, [width]]),
  });
  const object = add({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: name,
    Encoding: 'Identity-H',
    DescendantFonts: [glyphFont],
    ToUnicode: add({}, unicodeMap(glyphs)),
  });
  return { object, codes: new Map(glyphs.map(({ char, id }) => [char, hex(id)])) };
}
