import fc from 'fast-check';
import { highlight } from './highlight';

const LABELS = [
  'js',
  'ts',
  'jsx',
  'Python',
  'java',
  'c',
  'C++',
  'c#',
  'go',
  'rust',
  'kotlin',
  'swift',
  'rb',
  'php',
  'dart',
  'sql',
  'sh',
  'r',
];

test.each(LABELS)('colours a keyword of %s', (label) => {
  expect(highlight('if (ready) go()', `${label} title="a"`)).toContainEqual({ text: 'if', tone: 'lilac' });
});

test('code keeps every character, in a known language or not', () => {
  const labels = fc.constantFrom(...LABELS, 'html', 'css', 'json', 'yaml', '', 'extend', 'constructor');
  const unit = fc.oneof(fc.string({ maxLength: 2 }), fc.constantFrom('\n', '"', '&amp;', '<a b="', '/*', 'if ', '火'));
  fc.assert(
    fc.property(fc.string({ unit }), labels, (code, label) => {
      expect(
        highlight(code, label)
          .map(({ text }) => text)
          .join(''),
      ).toBe(code);
    }),
  );
});
