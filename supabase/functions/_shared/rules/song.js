import * as z from 'zod';
import { boundedText, countChars } from './text.js';

export const SONG_LIMITS = {
  title: { min: 1, max: 80 },
  // `max` leaves out white space, and `most` counts sections.
  lyrics: { max: 600, most: 20 },
  section: { max: 3000 },
  seconds: 240,
};

export const SECTIONS = ['intro', 'verse', 'chorus', 'interlude', 'bridge', 'outro'];

/** Each style as the song server is told it. */
export const SONG_STYLES = {
  pop: 'pop, catchy melody, bright production, clear lead vocal',
  ballad: 'slow ballad, piano and strings, tender vocal',
  cantopop: 'Cantopop, melodic, piano and lush strings, expressive vocal',
  hiphop: 'hip-hop, rap vocal, punchy drums, deep bass',
  rock: 'rock, electric guitars, driving drums, powerful vocal',
  folk: 'folk, acoustic guitar, warm and intimate vocal',
  rnb: 'R&B, smooth groove, electric piano, soulful vocal',
  electronic: 'electronic dance, synthesizers, steady kick drum, airy vocal',
  jazz: 'jazz, swing, piano trio, relaxed vocal',
  country: 'country, steel guitar and fiddle, storytelling vocal',
};

/** Each theme template: its brief for the lyrics, the style that it suggests, and any language that it is sung in. */
export const SONG_THEMES = {
  cantonese: {
    style: 'cantopop',
    language: 'yue',
    brief: 'Write in Cantonese, in traditional characters, with rhymes that hold in Cantonese pronunciation.',
  },
  rap: { style: 'hiphop', brief: 'Write a rap: a steady flow, inner rhymes, word play and a short hook.' },
  birthday: { style: 'pop', brief: 'Write a cheerful birthday song that a room can sing along to.' },
  love: { style: 'ballad', brief: 'Write a love song that shows the feeling through small, concrete moments.' },
  lullaby: { style: 'folk', brief: 'Write a lullaby with soft sounds, simple words and calm pictures.' },
  graduation: { style: 'rock', brief: 'Write a graduation song about friends, farewells and the road ahead.' },
  travel: { style: 'country', brief: 'Write a travelling song, full of places and motion.' },
};

/** The files of a song by extension, each with the column that holds its key. */
export const SONG_FORMATS = {
  mp3: { type: 'audio/mpeg', column: 'audio_key' },
  wav: { type: 'audio/wav', column: 'wave_key' },
  mp4: { type: 'video/mp4', column: 'video_key' },
};

export const STEMS = ['vocals', 'drums', 'bass', 'guitar', 'keyboard'];
/** A consumable in both stores, since each purchase unlocks one song. */
export const STEMS_PRODUCT = 'song_stems';

export const sungChars = (text) => countChars(text) - (text.match(/\s/g)?.length ?? 0);

export const lyricChars = (lyrics) => lyrics.reduce((sum, { text }) => sum + sungChars(text), 0);

export const sectionText = boundedText(SONG_LIMITS.section);

export const lyricSections = z
  .array(z.object({ section: z.enum(SECTIONS), text: sectionText }))
  .max(SONG_LIMITS.lyrics.most, { error: 'too_many' });

/** What lyrics are written from. */
export const songIdea = z.object({
  title: boundedText(SONG_LIMITS.title),
  templateId: z.enum(Object.keys(SONG_THEMES)).nullish(),
  style: z.enum(Object.keys(SONG_STYLES)),
});

export const songSchema = songIdea.extend({
  lyrics: lyricSections
    .refine((lyrics) => lyricChars(lyrics) > 0, { error: 'required' })
    .refine((lyrics) => lyricChars(lyrics) <= SONG_LIMITS.lyrics.max, { error: 'lyrics_too_long' }),
});
