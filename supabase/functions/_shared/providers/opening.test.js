import fc from 'fast-check';
import { openingFilter } from './opening.js';

function filtered(text, size) {
  const filter = openingFilter();
  const pieces = text.match(new RegExp(`[^]{1,${size}}`, 'g')) ?? [];
  return pieces.map((piece) => filter.push(piece)).join('') + filter.end();
}

const sizes = fc.integer({ min: 1, max: 20 });
const thought = fc.string().map((words) => `\n<think>${words}</thin k></think>\n\n`);
const answer = fc.tuple(fc.constantFrom('A', '<thin ', '[[D ', '[1]'), fc.string()).map((parts) => parts.join(''));

test('an answer comes through whole, without the reasoning before it', () => {
  fc.assert(
    fc.property(fc.option(thought, { nil: '' }), answer, sizes, (before, text, size) => {
      expect(filtered(before + text, size)).toBe(text);
    }),
  );
});

test('the marker is a refusal at the opening, and only there', () => {
  fc.assert(
    fc.property(fc.option(thought, { nil: ' ' }), sizes, (before, size) => {
      expect(() => filtered(`${before}[[DECLINED]] No.`, size)).toThrow('refused');
      expect(filtered(`${before}It says [[DECLINED]]`, size)).toBe('It says [[DECLINED]]');
    }),
  );
});

test('text is held back only while it could be reasoning or the marker', () => {
  expect(openingFilter().push('H')).toBe('H');
  expect(openingFilter().push('[[')).toBe('');
  expect(filtered('[[', 1)).toBe('[[');
  expect(filtered('<think>never closed', 3)).toBe('');
});
