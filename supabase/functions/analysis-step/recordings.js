import { FILE_START } from '../_shared/mp3Frames.js';
import { transcribe } from '../_shared/providers/speech.js';
import { Failure } from '../_shared/rules/failure.js';
import { MOST_MEDIA_SECONDS } from '../_shared/rules/files.js';
import { countChars } from '../_shared/rules/text.js';
import { storedBytes } from './parts.js';
import { subtitlePassages } from './passages.js';
import { changeFile, putPassages } from './rows.js';
import { toSummary } from './summary.js';

// Speech servers refuse a piece that is shorter.
const LEAST_SECONDS = 0.2;

const open = async (file) => (await import('./readers/recording.js')).openRecording(storedBytes(file));

export async function measureRecording(file, { from = FILE_START }) {
  const { end, last } = await (await open(file)).measure(from);
  if (Math.round(end.seconds) > MOST_MEDIA_SECONDS) throw new Failure('recording_too_long');
  if (!last) return { cursor: { task: 'measureRecording', from: end }, progress: end.offset / file.size };
  if (!(end.seconds >= LEAST_SECONDS)) throw new Failure('no_sound');
  await changeFile(file, { duration_sec: Math.max(Math.round(end.seconds), 1) });
  return { cursor: { task: 'transcribePiece' }, stage: 'transcribing', progress: 0 };
}

export async function transcribePiece(file, { from = FILE_START, chars = 0, passages = 0 }, signal) {
  const piece = await (await open(file)).cut(from);
  const seconds = piece.end.seconds - piece.start;
  const heard = seconds >= LEAST_SECONDS ? await transcribe({ ...piece, seconds }, signal) : [];
  // The cut may have gone through a word, so the next piece begins with this one's last sentence.
  const unfinished = !piece.last && heard.at(-1)?.start > seconds / 2 ? heard.pop() : undefined;

  const msAt = (time) => Math.max(Math.round((piece.start + time) * 1000), 0);
  const subtitles = heard.map(({ start, end, text }) => ({ startMs: msAt(start), endMs: msAt(end), text }));
  const kept = {
    chars: chars + countChars(heard.map(({ text }) => text).join('')),
    passages: await putPassages(file, subtitlePassages(subtitles), { first: passages }),
  };

  if (!piece.last) {
    const next = unfinished ? piece.placeAt(piece.start + unfinished.start) : piece.end;
    return { cursor: { task: 'transcribePiece', from: next, ...kept }, progress: next.seconds / file.duration_sec };
  }
  if (kept.passages === 0) throw new Failure('no_speech');
  await changeFile(file, { char_count: kept.chars });
  return toSummary(kept);
}
