import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = 'test/fixtures/recorded';

export const recordedChats = () => readdirSync(FOLDER).flatMap((file) => /^chat-(.+)\.txt$/.exec(file)?.[1] ?? []);

/** A reply recorded from a real chat server, in the form of the stand-in's `raw`. */
export function recordedChat(name) {
  const recording = readFileSync(`${FOLDER}/chat-${name}.txt`, 'utf8');
  const [, status, type, body] = /^RESPONSE (\d+) ([\w/-]+).*\n([^]*)/m.exec(recording);
  return { status: Number(status), headers: { 'content-type': type }, body };
}
