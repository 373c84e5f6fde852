import { clockTime } from '../_shared/rules/time.js';

export const PASSAGE_CHARS = 1000;

// Where a passage would best end: after a line, a sentence, a word, or else any whole character.
const ENDINGS = [/^.*\n/s, /^.*([.!?]\s|[。！？；])/s, /^.*[\s，、]/s, /^.*[^\uD800-\uDBFF]/s];

/** A text as passages that, joined, are that text again. */
export function textPassages(text) {
  const passages = [];
  let start = 0;
  while (text.length - start > PASSAGE_CHARS) {
    const middle = start + PASSAGE_CHARS / 2;
    const secondHalf = text.slice(middle, start + PASSAGE_CHARS);
    const end = middle + ENDINGS.find((ending) => ending.test(secondHalf)).exec(secondHalf)[0].length;
    passages.push({ text: text.slice(start, end) });
    start = end;
  }
  return start < text.length ? [...passages, { text: text.slice(start) }] : passages;
}

/** Runs of neighbouring items, each with at most `most` characters of `text`, unless one item alone has more. */
export function pack(items, most) {
  const runs = [];
  let room = -1;
  for (const item of items) {
    if (item.text.length > room) {
      runs.push([]);
      room = most;
    }
    runs.at(-1).push(item);
    room -= item.text.length;
  }
  return runs;
}

/** Subtitles as passages. Their text has the times in it, so that an answer can say when something was said. */
export function subtitlePassages(subtitles) {
  const lines = subtitles.map((subtitle) => ({
    subtitle,
    text: `[${clockTime(subtitle.startMs)}] ${subtitle.text}\n`,
  }));
  return pack(lines, PASSAGE_CHARS).map((run) => ({
    text: run.map(({ text }) => text).join(''),
    subtitles: run.map(({ subtitle }) => subtitle),
  }));
}
