import fc from 'fast-check';
import { BLANK_FIELDS } from './draft';
import { rebase, settle } from './merge';

const VARIED = ['name', 'role', 'abilities', 'visibility'];
const word = fc.constantFrom('a', 'b', 'c');
const anyFields = fc
  .record({
    name: word,
    role: word,
    abilities: fc.subarray(['draw', 'Maps']),
    visibility: fc.constantFrom('private', 'shared', 'public'),
  })
  .map((fields) => ({ ...BLANK_FIELDS, ...fields }));
const differ = (a, b, field) => String(a[field]) !== String(b[field]);

test('a change on either side survives, and only two different changes to one field conflict', () => {
  fc.assert(
    fc.property(anyFields, anyFields, anyFields, (base, mine, theirs) => {
      const { fields, conflicts } = rebase({ base, fields: mine }, theirs);
      for (const field of VARIED) {
        expect(fields[field]).toEqual(differ(base, mine, field) ? mine[field] : theirs[field]);
        expect(conflicts.includes(field)).toBe(
          differ(base, mine, field) && differ(base, theirs, field) && differ(mine, theirs, field),
        );
      }
    }),
  );
});

test('opening a draft again neither hides a conflict nor makes one', () => {
  fc.assert(
    fc.property(anyFields, anyFields, anyFields, (base, fields, theirs) => {
      const once = rebase({ base, fields }, theirs);
      expect(rebase(once, theirs)).toEqual(once);
    }),
  );
});

test('settling ends every conflict on the chosen side', () => {
  fc.assert(
    fc.property(anyFields, anyFields, anyFields, fc.constantFrom('mine', 'theirs'), (base, mine, theirs, side) => {
      const { conflicts } = rebase({ base, fields: mine }, theirs);
      const after = rebase(
        settle({ base, fields: mine }, theirs, Object.fromEntries(conflicts.map((field) => [field, side]))),
        theirs,
      );
      expect(after.conflicts).toEqual([]);
      for (const field of conflicts) expect(after.fields[field]).toEqual({ mine, theirs }[side][field]);
    }),
  );
});
