import fc from 'fast-check';
import { figuresIn } from './figures.js';

test('a figure is found however its country writes it', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'zh-CN');
  fc.assert(
    fc.property(
      fc.nat(2e9),
      fc.constantFrom(1, 10, 100),
      locales,
      fc.boolean(),
      (digits, scale, locale, useGrouping) => {
        const value = digits / scale;
        expect(figuresIn(`It cost €${value.toLocaleString(locale, { useGrouping })}, or so.`)).toContain(value);
      },
    ),
  );
});

test('part of a figure, or a rounding of it, is not one', () => {
  const found = figuresIn('From 1150.5 in ２０２４年');
  expect([...found]).toEqual([1150.5, 2024]);
});
