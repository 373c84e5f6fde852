import * as z from 'zod';
import { spendAllowance } from '../_shared/backend.js';
import { eventStream, serve } from '../_shared/http.js';
import { completeObject } from '../_shared/providers/model.js';
import { Failure } from '../_shared/rules/failure.js';
import { lyricChars, lyricSections, SECTIONS, SONG_LIMITS, songIdea } from '../_shared/rules/song.js';
import { fitSection, fitSong, textOf } from './fit.js';
import { sectionPrompt, songPrompt } from './prompts.js';

const LEAST_ROOM = 10;

const lines = z.array(z.string());

// With `index`, only that section of `lyrics` is written again.
const schema = songIdea
  .extend({ lyrics: lyricSections.default([]), index: z.int().min(0).optional() })
  .refine(({ lyrics, index = -1 }) => index < lyrics.length);

async function writeSong(idea, preview) {
  const { sections } = await completeObject({
    name: 'song_lyrics',
    schema: z.object({ sections: z.array(z.object({ section: z.enum(SECTIONS), lines })) }),
    ...songPrompt(idea),
    onPartial: (partial) => preview(partial, partial.sections),
  });
  return { lyrics: fitSong(sections) };
}

async function writeSection(request, preview) {
  const room = SONG_LIMITS.lyrics.max - lyricChars(request.lyrics.toSpliced(request.index, 1));
  if (room < LEAST_ROOM) throw new Failure('no_room_for_section');
  const reply = await completeObject({
    name: 'song_section',
    schema: z.object({ lines }),
    ...sectionPrompt(request, room),
    onPartial: (partial) => preview(partial, [partial]),
  });
  return { text: fitSection(reply.lines, room) };
}

serve({ schema }, async ({ member, body }) => {
  await spendAllowance(member);
  const write = body.index === undefined ? writeSong : writeSection;
  return eventStream((emit) =>
    write(body, ({ refused }, parts = []) => {
      if (!refused) emit('preview', { text: parts.map((part) => textOf(part.lines)).join('\n\n') });
    }),
  );
});
