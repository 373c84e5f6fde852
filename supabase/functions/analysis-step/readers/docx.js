// The XML of a long Word document is too large for a step to hold as a tree, so its text is picked out in one pass.
import { unzipSync } from 'fflate';
import { Parser } from 'htmlparser2';
import { Failure } from '../../_shared/rules/failure.js';

const MOST_XML_BYTES = 30 * 1024 * 1024;
const SLICE_BYTES = 256 * 1024;

// By name, these sort into reading order.
const TEXT_PARTS = /^word\/(document\d*|endnotes|footnotes)\.xml$/;
const TEXT = new Set(['w:t', 'm:t']);
const MARKS = { 'w:tab': '\t', 'w:br': '\n', 'w:cr': '\n', 'w:noBreakHyphen': '-', 'w:p': '\n' };
// These end where a paragraph or a cell does, and take the place of its mark.
const TABLE_MARKS = { 'w:tc': '\t', 'w:tr': '\n' };
// Tab stops, text that a tracked change has moved away, and the second copy of a text box.
const SKIPPED = new Set(['w:tabs', 'w:moveFrom', 'mc:Fallback']);

function textOfPart(xml) {
  const pieces = [];
  let inText = false;
  let skipping = 0;
  const parser = new Parser(
    {
      onopentagname(name) {
        if (SKIPPED.has(name)) skipping += 1;
        inText = TEXT.has(name) && !skipping;
      },
      ontext: (text) => inText && pieces.push(text),
      onclosetag(name) {
        inText = false;
        if (SKIPPED.has(name)) skipping -= 1;
        else if (skipping) return;
        else if (Object.hasOwn(MARKS, name)) pieces.push(MARKS[name]);
        else if (Object.hasOwn(TABLE_MARKS, name)) pieces.splice(-1, 1, TABLE_MARKS[name]);
      },
    },
    { xmlMode: true },
  );
  const decoder = new TextDecoder();
  for (let at = 0; at < xml.length; at += SLICE_BYTES) {
    parser.write(decoder.decode(xml.subarray(at, at + SLICE_BYTES), { stream: true }));
  }
  parser.end();
  return pieces.join('');
}

/** The texts of the body and of the notes. */
export function readDocx(bytes) {
  let room = MOST_XML_BYTES;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (TEXT_PARTS.test(name) && (room -= originalSize) < 0) throw new Failure('word_too_complex');
      return TEXT_PARTS.test(name);
    },
  });
  const names = Object.keys(parts).sort();
  if (names.length === 0) throw new Failure('file_corrupt');
  return names.map((name) => textOfPart(parts[name]));
}
