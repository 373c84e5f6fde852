import fc from 'fast-check';
import { SECTIONS } from '../_shared/rules/song.js';
import { songRequest } from './request.js';

test.each([
  ['yue', '夜車', 'cantonese'],
  ['zh', '夜车', null],
  ['ja', '夜の列車', 'cantonese'],
  ['ko', '밤 기차', 'rap'],
  ['unknown', 'Tren nocturno', null],
])('the language is %s for %s', (language, text, theme) => {
  const request = songRequest({ template_id: theme, style: 'pop', lyrics: [{ section: 'verse', text }] });
  expect(request.vocal_language).toBe(language);
});

test('a request stays within what the song server takes, however the lyrics are padded', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', '歌', ' '.repeat(99), '\n'.repeat(99)),
    maxLength: 30,
    size: 'max',
  });
  const part = fc.record({ section: fc.constantFrom(...SECTIONS), text });
  fc.assert(
    fc.property(fc.array(part, { maxLength: 20, size: 'max' }), (lyrics) => {
      const request = songRequest({ style: 'pop', lyrics });
      expect(request.lyrics.length).toBeLessThanOrEqual(4096);
      expect(request.audio_duration).toBeGreaterThanOrEqual(10);
      expect(request.audio_duration).toBeLessThanOrEqual(240);
    }),
  );
});
