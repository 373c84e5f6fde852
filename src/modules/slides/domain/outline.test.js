import fc from 'fast-check';
import { moved, needsMending, toEditable, toSaved, without } from './outline';

test('a move puts one item in its place, and keeps the order of the rest', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(), { minLength: 1 }), fc.nat(), fc.nat(), (ids, a, b) => {
      const items = ids.map((id) => ({ id }));
      const [from, to] = [a % ids.length, b % ids.length];
      const after = moved(items, from, to);
      expect([after[to], after.length]).toEqual([items[from], items.length]);
      expect(without(after, ids[from])).toEqual(without(items, ids[from]));
    }),
  );
});

test('saving drops blank bullets and nothing else', () => {
  fc.assert(
    fc.property(fc.array(fc.lorem()), (bullets) => {
      const [slide] = toEditable([{ title: 'Tides', bullets: bullets.flatMap((bullet) => [bullet, ' ']) }]);
      expect([toSaved(slide), needsMending(slide)]).toEqual([{ title: 'Tides', bullets }, false]);
    }),
  );
});
