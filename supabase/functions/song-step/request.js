import { lyricChars, SONG_LIMITS, SONG_STYLES, SONG_THEMES } from '../_shared/rules/song.js';
import { oneLine } from '../_shared/rules/text.js';

const TAGS = {
  intro: 'Intro',
  verse: 'Verse',
  chorus: 'Chorus',
  interlude: 'Interlude',
  bridge: 'Bridge',
  outro: 'Outro',
};

// Japanese also uses Han characters, so it is looked for first. For other scripts the server decides.
const SCRIPTS = { ja: /[\p{sc=Hiragana}\p{sc=Katakana}]/u, ko: /\p{sc=Hangul}/u, zh: /\p{sc=Han}/u };
const SECONDS = { least: 25, section: 6, letter: 0.2, syllable: 0.6 };

const languageOf = (text) => Object.keys(SCRIPTS).find((language) => SCRIPTS[language].test(text));

function tagged({ section, text }) {
  const lines = text.split('\n').map(oneLine).filter(Boolean);
  return [`[${lines.length > 0 ? TAGS[section] : 'Instrumental'}]`, ...lines].join('\n');
}

/** What the song server is asked for. The length leaves time to sing every word. */
export function songRequest({ template_id, style, lyrics }) {
  const sheet = lyrics.map(tagged).join('\n\n');
  const syllables = [...sheet].filter(languageOf).length;
  const letters = lyricChars(lyrics) - syllables;
  const seconds =
    SECONDS.least + lyrics.length * SECONDS.section + letters * SECONDS.letter + syllables * SECONDS.syllable;
  const language = languageOf(sheet) ?? 'unknown';
  return {
    prompt: SONG_STYLES[style],
    lyrics: sheet,
    // Han characters do not say which Chinese language they are sung in; a theme can.
    vocal_language: (language === 'zh' && SONG_THEMES[template_id]?.language) || language,
    audio_duration: Math.min(Math.round(seconds), SONG_LIMITS.seconds),
  };
}
