import { setTimeout as pause } from 'node:timers/promises';

/**
 * Writes a reply: `{status, headers}` with one of `json`, `body`, `base64` or streamed `pieces`.
 * `hold` names a gate to wait at first, as can a piece (`{hold}`); `drop` cuts the connection instead of ending it.
 */
export async function send(outgoing, { status = 200, headers, json, body, base64, pieces, pace, hold, drop }, gate) {
  if (hold) await gate(hold);
  if (drop && !pieces) return outgoing.destroy();
  outgoing.writeHead(status, { ...(json && { 'content-type': 'application/json' }), ...headers });
  for (const piece of pieces ?? []) {
    if (piece.hold) await gate(piece.hold);
    else await new Promise((written) => outgoing.write(piece, written));
    if (pace) await pause(pace);
  }
  if (drop) return outgoing.destroy();
  outgoing.end(json ? JSON.stringify(json) : (body ?? (base64 && Buffer.from(base64, 'base64'))));
}
