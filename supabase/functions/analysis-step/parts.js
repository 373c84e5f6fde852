import { Buffer } from 'node:buffer';
import { FILES_BUCKET, PART_BYTES, PART_TYPE } from '../_shared/rules/files.js';
import { objectKey } from '../_shared/rules/storage.js';
import { putObject, readObject } from '../_shared/storage.js';

export async function storeParts(file, bytes) {
  for (let start = 0; start < bytes.length; start += PART_BYTES) {
    const part = { bytes: bytes.subarray(start, start + PART_BYTES), type: PART_TYPE };
    await putObject(FILES_BUCKET, objectKey(file.storage_key, start / PART_BYTES), part);
  }
}

/** A file's stored parts as one `{size, read(start?, end?), partsRead}`. Only the latest part is held in memory. */
export function storedBytes(file) {
  const stored = { size: file.size, read, partsRead: 0 };
  let held;

  function partAt(index) {
    if (held?.index !== index) {
      held = { index, bytes: readObject(FILES_BUCKET, objectKey(file.storage_key, index)) };
      stored.partsRead += 1;
    }
    return held.bytes;
  }

  async function read(start = 0, end = file.size) {
    const pieces = [];
    for (let at = start - (start % PART_BYTES); at < Math.min(end, file.size); at += PART_BYTES) {
      pieces.push((await partAt(at / PART_BYTES)).subarray(Math.max(start - at, 0), end - at));
    }
    return Buffer.concat(pieces);
  }

  return stored;
}
