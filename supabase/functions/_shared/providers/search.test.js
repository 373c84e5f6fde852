import fc from 'fast-check';
import { plainQuery, toSource } from './search.js';

test('no word of a query is a command to the search server, and no letter is lost', () => {
  const unit = fc.constantFrom('!', ':', '<', ' ', '\n', '\u3000', '\x1f', '\x85', 'a', '火');
  const letters = (text) => text.replace(/[^a火]/g, '');
  fc.assert(
    fc.property(fc.string({ unit }), (query) => {
      expect(plainQuery(query)).not.toMatch(/(^|[\s\x1f\x85])[!:<]/);
      expect(letters(plainQuery(query))).toBe(letters(query));
    }),
  );
  expect(plainQuery('!!g site:esa.int :fr Mars!')).toBe('g site:esa.int fr Mars!');
});

test('a result with missing values is named after its site', () => {
  expect(toSource({ url: 'https://www.example.org/a b', title: null })).toEqual({
    title: 'example.org',
    url: 'https://www.example.org/a%20b',
    snippet: '',
  });
});
