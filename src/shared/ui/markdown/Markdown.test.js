import '../../../core/i18n';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import fc from 'fast-check';
import { Markdown } from './Markdown';

jest.mock('expo-linking');

const SOURCES = [{ url: 'https://example.org/1' }, { url: 'https://example.org/2' }];

const wordsIn = (node) => (typeof node === 'string' ? node : (node.children ?? []).map(wordsIn).join(''));

async function shown(text) {
  await renderAsync(<Markdown text={text} sources={SOURCES} />);
  return wordsIn(screen.toJSON());
}

test.each([
  ['So $x^2$ and \\(a_1\\) and $ y = 2 $.', 'So x² and a₁ and y = 2.'],
  ['面积是$\\pi r^2$。', '面积是πr²。'],
  ['Then\n$$\na\n- b\n=\nc\n$$\nfollows', 'Thena − b = cfollows'],
  ['1. Step\n   \\[\n   x_1 * y_1 * z\n   \\]', '1.Stepx₁ ∗ y₁ ∗ z'],
  ['```math\n\\alpha\n```', 'α'],
  ['It is \\boxed{\\frac{1}{2}}.', 'It is 1/2.'],
  ['Still coming: $\\frac{1}{', 'Still coming: frac(1)('],
  ['Fish &amp; chips, \\[sic\\]', 'Fish & chips, [sic]'],
])('%j reads as %j', async (text, words) => {
  expect(await shown(text)).toBe(words);
});

test.each([
  'Tea is $5 and cake is $10, or $5-$10.',
  'Gion ($$), Kikunoi ($$$), or $$ to $$$$',
  'It is 5$ or 6$, in $HOME/$USER',
  '门票$5，午餐$ 10',
  '<script>alert(1)</script>',
  'A <b onclick="x">bold</b> <img src="https://example.org/a.png"> claim',
])('%j stays as it was written', async (text) => {
  expect(await shown(text)).toBe(text);
});

test('only web links and known citations open, and a picture is a link', async () => {
  await shown('[a](javascript:alert(1)) [b](tel:1) [c](https://example.org/c) ![d](https://example.org/d) [1, 2] [3]');
  screen.getAllByRole('link').forEach((link) => fireEvent.press(link));
  expect(Linking.openURL.mock.calls.flat()).toEqual(['c', 'd', 1, 2].map((page) => `https://example.org/${page}`));
  expect(JSON.stringify(screen.toJSON())).not.toContain('Image');
});

test.each([40, 20_000])('a quotation %i deep stays text', async (depth) => {
  const text = `${'>'.repeat(depth)} deep`;
  expect(await shown(text)).toBe(text);
});

test('any mix of marks is drawn, with the words before it', () => {
  const marks = [
    '*',
    '_',
    '`',
    '```',
    '$',
    '$$',
    '\\(',
    '\\[',
    '\\frac{',
    '}',
    '|',
    '-',
    '#',
    '>',
    '[1]',
    '\n',
    ' ',
    'x',
  ];
  return fc.assert(
    fc.asyncProperty(fc.string({ unit: fc.constantFrom(...marks), maxLength: 25, size: 'max' }), async (text) => {
      expect(await shown(`Start\n\n${text}`)).toMatch(/^Start/);
    }),
    { numRuns: 60 },
  );
});
