import fc from 'fast-check';
import { alternating, quoted, withinBudget } from './prompting.js';
import { countChars } from './rules/text.js';

const conversations = fc.array(
  fc.record({ role: fc.constantFrom('user', 'assistant'), text: fc.string({ unit: 'grapheme' }) }),
);
const sizeOf = (messages) => messages.reduce((sum, { text }) => sum + countChars(text), 0);

test('quoted text cannot close its quotation or open another', () => {
  const unit = fc.constantFrom('<', '/', ' ', '>', 'quoted', 'QUOTED', '</quoted>');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(quoted(text).match(/<\s*\/?\s*quoted/gi)).toEqual(['<quoted', '</quoted']);
    }),
  );
});

test('turns alternate from the user, and keep all that the user said', () => {
  fc.assert(
    fc.property(conversations, (messages) => {
      const turns = alternating(messages);
      const said = (list, field) => list.flatMap((each) => (each.role === 'user' && each[field]) || []).join('\n\n');
      expect(turns.map(({ role }) => role)).toEqual(turns.map((_, index) => (index % 2 ? 'assistant' : 'user')));
      expect(said(turns, 'content')).toBe(said(messages, 'text'));
    }),
  );
});

test('a photo stays with its turn when neighbours are joined', () => {
  const messages = [
    { role: 'user', text: 'A', photo: 'data:photo' },
    { role: 'user', text: 'B' },
  ];
  expect(alternating(messages)[0].content).toEqual([
    { type: 'image_url', image_url: { url: 'data:photo' } },
    { type: 'text', text: 'A\n\nB' },
  ]);
});

test('a budget keeps as many of the latest messages as fit', () => {
  fc.assert(
    fc.property(conversations, fc.nat(60), (messages, budget) => {
      const kept = withinBudget(messages, budget);
      expect(kept).toEqual(messages.slice(messages.length - kept.length));
      expect(sizeOf(kept)).toBeLessThanOrEqual(budget);
      expect(kept.length === messages.length || sizeOf(messages.slice(-kept.length - 1)) > budget).toBe(true);
    }),
  );
});
