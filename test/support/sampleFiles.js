// Files of each format that the backend reads, made on the spot.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { buffer } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import PDFDocument from 'pdfkit';

/** A PDF with a page for each text. */
export function pdfOf(pages, options) {
  const pdf = new PDFDocument({ autoFirstPage: false, ...options });
  for (const text of pages) pdf.addPage().fontSize(9).rect(10, 10, 20, 20).fill().text(text);
  pdf.end();
  return buffer(pdf);
}

const CHINESE_FONT =
  '<</Type/Font/Subtype/Type0/BaseFont/STSong-Light/Encoding/UniGB-UCS2-H/DescendantFonts[<</Type/Font' +
  '/Subtype/CIDFontType0/BaseFont/STSong-Light/CIDSystemInfo<</Registry(Adobe)/Ordering(GB1)/Supplement 4>>>>]>>';

/** The same in Chinese, naming a font that it does not contain, as many invoices and papers do. */
export function chinesePdfOf(pages) {
  const shown = (line) => `<${Buffer.from(line, 'utf16le').swap16().toString('hex')}> '`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((page, index) => `${4 + 2 * index} 0 R`).join(' ')}]>>`,
    CHINESE_FONT,
    ...pages.flatMap((text, index) => {
      const content = `BT /F 10 Tf 14 TL 50 800 Td ${text
        .match(/.{1,50}/g)
        .map(shown)
        .join(' ')} ET`;
      return [
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 600 840]/Resources<</Font<</F 3 0 R>>>>/Contents ${5 + 2 * index} 0 R>>`,
        `<</Length ${content.length}>>stream\n${content}\nendstream`,
      ];
    }),
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer<</Root 1 0 R>>`);
}

export const paragraph = (text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`;

/** A .docx from the XML of its body, and of its other `parts` by name. */
export function docxOf(body, parts) {
  const files = Object.entries({ document: `<w:body>${body}</w:body>`, ...parts }).map(([name, xml]) => [
    `word/${name}.xml`,
    Uint8Array.from(Buffer.from(`<?xml version="1.0"?><w:${name}>${xml}</w:${name}>`)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(files)));
}

export const tone = (seconds, rate = 8000) => `-f lavfi -i sine=duration=${seconds}:sample_rate=${rate}`;
export const pictures = (seconds) => `-f lavfi -i testsrc=duration=${seconds}:size=320x180:rate=1`;

/** What ffmpeg makes of some arguments, in the format of `extension`. */
export function recordingOf(extension, words) {
  const folder = mkdtempSync(`${tmpdir()}/castlark-`);
  try {
    execFileSync('ffmpeg', ['-v', 'error', ...words.split(' '), `${folder}/made.${extension}`]);
    return readFileSync(`${folder}/made.${extension}`);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
