// Files of each format that the backend reads, made on the spot.
import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { zipSync } from 'fflate';
import { CFB } from 'xlsx';

/** A file that LibreOffice or PDFKit saved, for what cannot be made here. */
export const savedFile = (name) => readFileSync(`test/fixtures/files/${name}`);

const LATIN = {
  font: '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  encode: (line) => Buffer.from(line, 'latin1'),
};

/** A font that the PDF names but does not contain, as in many Chinese invoices and papers. */
export const CHINESE = {
  font:
    '<</Type/Font/Subtype/Type0/BaseFont/STSong-Light/Encoding/UniGB-UCS2-H/DescendantFonts[<</Type/Font' +
    '/Subtype/CIDFontType0/BaseFont/STSong-Light/CIDSystemInfo<</Registry(Adobe)/Ordering(GB1)/Supplement 4>>>>]>>',
  encode: (line) => Buffer.from(line, 'utf16le').swap16(),
};

/** A PDF with a page for each line of text. */
export function pdfOf(pages, { font, encode } = LATIN) {
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((page, index) => `${4 + 2 * index} 0 R`).join(' ')}]>>`,
    font,
    ...pages.flatMap((line, index) => {
      const content = `BT /F 10 Tf 50 800 Td <${encode(line).toString('hex')}> Tj ET`;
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

/** The wrapping that Office puts round a .docx or .xlsx that has a password. */
export function lockedOfficeFile() {
  const file = CFB.utils.cfb_new();
  for (const name of ['EncryptionInfo', 'EncryptedPackage']) CFB.utils.cfb_add(file, name, Buffer.alloc(64));
  return CFB.write(file, { type: 'buffer' });
}

export const tone = (seconds, rate = 8000) => `-f lavfi -i sine=duration=${seconds}:sample_rate=${rate}`;
/** Much quicker to encode than a tone. */
export const silence = (seconds) => `-f lavfi -i anullsrc=duration=${seconds}:sample_rate=8000:channel_layout=mono`;
export const pictures = (seconds) => `-f lavfi -i testsrc=duration=${seconds}:size=320x180:rate=1`;

/** What ffmpeg makes of some arguments, in the format of `extension`. */
export async function recordingOf(extension, words) {
  const folder = mkdtempSync(`${tmpdir()}/castlark-`);
  try {
    await promisify(execFile)('ffmpeg', ['-v', 'error', ...words.split(' '), `${folder}/made.${extension}`]);
    return readFileSync(`${folder}/made.${extension}`);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
