import fc from 'fast-check';
import { searchTerms } from './searchTerms.js';

test.each([
  ['Who booked room 12?', ['booked', 'book', 'room 12']],
  ['仓库的钥匙在哪里？', ['仓库', '钥匙']],
  ['กุญแจอยู่ที่ไหน', ['กุญแจ']],
])('%s is looked for as %j, among others', (question, terms) => {
  expect(searchTerms(question)).toEqual(expect.arrayContaining(terms));
});

test('every term is a well-formed piece of the question', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (question) => {
      expect(searchTerms(question).filter((term) => !term || !term.isWellFormed() || !question.includes(term))).toEqual(
        [],
      );
    }),
  );
});

test('of a very long message, both ends are looked for', () => {
  const terms = searchTerms(Array.from({ length: 3000 }, (unused, index) => `w${index}`).join(' '));
  expect(terms).toEqual(expect.arrayContaining(['w0', 'w2999']));
  expect(terms.length).toBeLessThanOrEqual(240);
});
