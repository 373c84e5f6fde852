// Models cannot count characters. What one writes past the limit is dropped in whole units, so that no rhyme is left open.
import { Failure } from '../_shared/rules/failure.js';
import { SONG_LIMITS, sungChars } from '../_shared/rules/song.js';
import { oneLine } from '../_shared/rules/text.js';

const tidy = (lines) => lines.join('\n').split('\n').map(oneLine).filter(Boolean);

export const textOf = (lines = []) => tidy(lines).join('\n');

function within(room, parts) {
  let used = 0;
  const kept = parts.filter(({ text }) => (used += sungChars(text)) <= room);
  if (!kept.some(({ text }) => text)) throw new Failure('bad_reply', 'no lyrics within the limit');
  return kept;
}

/** The first whole sections that fit in a song. */
export const fitSong = (sections) =>
  within(
    SONG_LIMITS.lyrics.max,
    sections.slice(0, SONG_LIMITS.lyrics.most).map(({ section, lines }) => ({ section, text: textOf(lines) })),
  );

/** The first whole couplets that fit in `room` characters. */
export function fitSection(lines, room) {
  const couplets = [...textOf(lines).matchAll(/.+(\n.+)?/g)].map(([text]) => ({ text }));
  return textOf(within(room, couplets).map(({ text }) => text));
}
