import { Failure } from './rules/failure.js';

/** The bytes of a request or response, given up on as soon as they pass `maxBytes`. */
export async function readCapped(message, maxBytes) {
  const pieces = [];
  let size = 0;
  for await (const piece of message.body ?? []) {
    size += piece.length;
    if (size > maxBytes) throw new Failure('too_large');
    pieces.push(piece);
  }
  return new Uint8Array(await new Blob(pieces).arrayBuffer());
}
