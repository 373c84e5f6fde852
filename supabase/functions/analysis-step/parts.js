import { Buffer } from 'node:buffer';
import { FILES_BUCKET, PART_BYTES, PART_TYPE } from '../_shared/rules/files.js';
import { objectKey } from '../_shared/rules/storage.js';
import { putObject, readObjectOfLength } from '../_shared/storage.js';

export async function storeParts(file, bytes) {
  for (let start = 0; start < bytes.length; start += PART_BYTES) {
    const part = { bytes: bytes.subarray(start, start + PART_BYTES), type: PART_TYPE };
    await putObject(FILES_BUCKET, objectKey(file.storage_key, start / PART_BYTES), part);
  }
}

/** A file's stored parts as one `{size, read(start?, end?), partsRead}`. Only the latest part is held in memory. */
export function storedBytes(file) {
  const stored = { size: file.size, read: readRange, partsRead: 0 };
  let cachedPart;

  function getPart(index) {
    if (cachedPart?.index !== index) {
      const byteLength = Math.min(PART_BYTES, file.size - index * PART_BYTES);
      cachedPart = { index, bytes: readObjectOfLength(FILES_BUCKET, objectKey(file.storage_key, index), byteLength) };
      stored.partsRead += 1;
    }
    return cachedPart.bytes;
  }

  /** A range within one part is returned as a view of that part, without a copy. */
  async function readRange(start = 0, end = file.size) {
    const slices = [];
    for (let offset = start - (start % PART_BYTES); offset < Math.min(end, file.size); offset += PART_BYTES) {
      const part = await getPart(offset / PART_BYTES);
      slices.push(Buffer.from(part.buffer, 0, part.length).subarray(Math.max(start - offset, 0), end - offset));
    }
    return slices.length === 1 ? slices[0] : Buffer.concat(slices);
  }

  return stored;
}
