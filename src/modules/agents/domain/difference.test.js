import fc from 'fast-check';
import { abridged, wordDifference } from './difference';

const prose = fc.string({
  unit: fc.constantFrom('cheap', 'train', ' ', '\n', '旅', '行', 'поезд', '😀'),
  maxLength: 30,
});
const without = (kind, runs) =>
  runs
    .filter((run) => run.kind !== kind)
    .flatMap(({ items }) => items)
    .join('');

test('a difference holds both texts exactly', () => {
  fc.assert(
    fc.property(prose, prose, (before, after) => {
      const runs = wordDifference(before, after);
      expect([without('added', runs), without('removed', runs)]).toEqual([before, after]);
    }),
  );
});

test('Chinese differs by characters, and other scripts by words', () => {
  const changed = (before, after) =>
    wordDifference(before, after)
      .filter(({ kind }) => kind !== 'same')
      .map(abridged);
  expect(changed('你规划火车旅行', '你规划汽车旅行')).toEqual(['火', '汽']);
  expect(changed('ночной поезд', 'ночной автобус')).toEqual([' поезд', ' автобус']);
});

test('a long text rewritten whole shows all of the new one', () => {
  const words = (stem, length) => Array.from({ length }, (unused, index) => stem + index).join(' ');
  const [removed, added] = wordDifference(words('old', 5000), words('new', 250)).map(abridged);
  expect(removed).toMatch(/^old0 .* … .* old4999$/);
  expect(added).toBe(words('new', 250));
});
