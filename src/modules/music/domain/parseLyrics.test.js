import fc from 'fast-check';
import { lyricChars, SECTIONS, SONG_LIMITS, sungChars } from '#rules/song';
import { parseLyrics } from './parseLyrics';

const line = fc.string({ unit: 'grapheme', maxLength: 12 }).map((words) => `♪${words}♪`);
const lineBreak = fc.constantFrom('\n', '\r\n', '\r');

test('headings are read in the ways that people write them', () => {
  expect(
    parseLyrics('Hum\n[Intro]\nVERSE 2:\nOne\n\nTwo\n (chorus) \nBridge of sighs\n【间奏】\n主歌１：\n三'),
  ).toEqual([
    { section: 'verse', text: 'Hum' },
    { section: 'intro', text: '' },
    { section: 'verse', text: 'One\n\nTwo' },
    { section: 'chorus', text: 'Bridge of sighs' },
    { section: 'interlude', text: '' },
    { section: 'verse', text: '三' },
  ]);
});

test('without headings, each stanza is a verse', () => {
  expect(parseLyrics('\nOne\nTwo\n \n\nThree\n').map(({ text }) => text)).toEqual(['One\nTwo', 'Three']);
});

test('a sheet with headings gives back its sections, whatever its line breaks', () => {
  const parts = fc.array(fc.record({ section: fc.constantFrom(...SECTIONS), lines: fc.array(line) }));
  fc.assert(
    fc.property(parts, lineBreak, (song, end) => {
      const sheet = song.flatMap(({ section, lines }) => [`[${section}]`, ...lines, '']).join(end);
      expect(parseLyrics(sheet)).toEqual(song.map(({ section, lines }) => ({ section, text: lines.join('\n') })));
    }),
  );
});

test('no word is lost, however many stanzas there are', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(line, fc.constant('')), { maxLength: 150, size: 'max' }), (lines) => {
      const lyrics = parseLyrics(lines.join('\n'));
      expect(lyrics.length).toBeLessThanOrEqual(SONG_LIMITS.lyrics.most);
      expect(lyricChars(lyrics)).toBe(sungChars(lines.join('')));
    }),
  );
});
