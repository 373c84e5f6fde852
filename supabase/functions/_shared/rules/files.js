import { Failure } from './failure.js';
import { webAddress } from './links.js';
import { boundedText, firstChars, storable } from './text.js';

const MB = 1024 * 1024;

export const FILES_BUCKET = 'files';
export const PART_BYTES = 6 * MB;
export const PART_TYPE = 'application/octet-stream';

export const MOST_DOCUMENT_BYTES = 25 * MB;
export const MOST_MEDIA_BYTES = 500 * MB;
export const MOST_MEDIA_SECONDS = 3 * 3600;
const MOST_DOCUMENT_CHARS = 1_000_000;
const MOST_NAME_CHARS = 255;

export const LINK_LIMITS = { min: 1, max: 4000 };
export const QUERY_LIMITS = { min: 1, max: 200 };

export const linkAddress = boundedText(LINK_LIMITS).refine(webAddress, { error: 'link' });
export const documentQuery = boundedText(QUERY_LIMITS);

export const isRecording = ({ kind }) => kind === 'audio' || kind === 'video';

/** A file's or page's name as it is kept. */
export const nameFrom = (name) => firstChars(storable(name), MOST_NAME_CHARS);

/** Extracted text as it is counted and kept. */
export const cleanText = (text) => storable(text).replace(/\r\n?/g, '\n');

export function checkLength(chars) {
  if (chars > MOST_DOCUMENT_CHARS) throw new Failure('document_too_long');
}

/** What `read()` gives. If a library throws on the way, the file is taken to be damaged. */
export async function orCorrupt(read) {
  try {
    return await read();
  } catch (error) {
    throw error instanceof Failure ? error : new Failure('file_corrupt', error);
  }
}
