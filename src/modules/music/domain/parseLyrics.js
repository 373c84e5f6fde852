import { SECTIONS, SONG_LIMITS } from '#rules/song';

const NAMES = {
  intro: ['intro', '前奏'],
  verse: ['verse', '主歌'],
  chorus: ['chorus', 'hook', 'refrain', '副歌'],
  interlude: ['interlude', 'instrumental', '间奏', '間奏'],
  bridge: ['bridge', 'pre-chorus', '桥段', '橋段'],
  outro: ['outro', '尾奏'],
};

/** The section that a line such as `[Verse 2]`, `Chorus:` or `【副歌】` opens, if it is a heading. */
function sectionNamed(line) {
  const name = /^[[(【]?([^\s\d:\])】]+) ?\d*[\])】]?:?$/.exec(line.normalize('NFKC').toLowerCase())?.[1];
  return SECTIONS.find((section) => NAMES[section].includes(name));
}

/**
 * A sheet of lyrics as sections, divided at its headings or, if it has none, at blank lines.
 * Nothing is dropped: the last section that a song may have takes all that is left.
 */
export function parseLyrics(sheet) {
  const lines = sheet.split(/\r\n?|[\n\u2028\u2029]/).map((line) => line.trim());
  const hasHeadings = lines.some(sectionNamed);
  const parts = [];
  lines.forEach((line, index) => {
    const hasRoom = parts.length < SONG_LIMITS.lyrics.most;
    const section = sectionNamed(line);
    const opensVerse = line && (parts.length === 0 || (!hasHeadings && !lines[index - 1]));
    if (hasRoom && section) parts.push({ section, lines: [] });
    else if (hasRoom && opensVerse) parts.push({ section: 'verse', lines: [line] });
    else parts.at(-1)?.lines.push(line);
  });
  return parts.map((part) => ({ section: part.section, text: part.lines.join('\n').trim() }));
}
