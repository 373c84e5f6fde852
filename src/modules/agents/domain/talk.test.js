import fc from 'fast-check';
import { BLANK_FIELDS } from './draft';
import { historyOf, reversed, withGuideReply } from './talk';

const edits = (by) =>
  fc
    .subarray(['name', 'role', 'opener', 'tagline'])
    .map((fields) => Object.fromEntries(fields.map((field) => [field, `${field} by ${by}`])));
const replied = (fields, changes) =>
  withGuideReply({ fields, talk: [{ role: 'user' }] }, BLANK_FIELDS, { changes, reply: 'Done.' });

test('a hand edit wins over the reply that was on its way, and only real changes are listed', () => {
  fc.assert(
    fc.property(edits('hand'), edits('guide'), (byHand, byGuide) => {
      const { fields, talk } = replied({ ...BLANK_FIELDS, ...byHand }, byGuide);
      expect(fields).toEqual({ ...BLANK_FIELDS, ...byGuide, ...byHand });
      expect(new Set(talk.at(-1).changes.map(({ field }) => field))).toEqual(
        new Set(Object.keys(byGuide).filter((field) => !byHand[field])),
      );
    }),
  );
});

test('Undo and Redo take back and restore the guide’s changes, and never a later hand edit', () => {
  fc.assert(
    fc.property(edits('guide'), edits('hand'), (byGuide, byHand) => {
      const { fields, talk } = replied(BLANK_FIELDS, byGuide);
      const undone = reversed(talk.at(-1).changes, { ...fields, ...byHand });
      expect(undone).toEqual({ ...BLANK_FIELDS, ...byHand });
      expect(reversed(talk.at(-1).changes, undone)).toEqual({ ...fields, ...byHand });
    }),
  );
});

test('the model is not told the plain interview', () => {
  const talk = [
    { role: 'user', id: '1', text: 'A cook' },
    { role: 'assistant', line: 'name' },
    { role: 'user', text: 'Bo' },
    { role: 'assistant', text: 'Done.' },
  ];
  expect(historyOf(talk)).toEqual([
    { role: 'user', text: 'A cook' },
    { role: 'assistant', text: 'Done.' },
  ]);
});
