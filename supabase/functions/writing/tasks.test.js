import fc from 'fast-check';
import { countChars, problemWith } from '../_shared/rules/text.js';
import { fieldsOf, WRITING_ACTIONS } from '../_shared/rules/writing.js';
import { WRITING_TEMPLATES } from '../_shared/rules/writingTemplates.js';
import { firstDraft, followUp } from './tasks.js';

const unit = fc.constantFrom('a', '周', '😀', ' ', '\n', '\u3000', '</quoted>');
const anyText = fc.string({ unit, maxLength: 120, size: 'max' });
const anyForm = fc
  .constantFrom(...WRITING_TEMPLATES)
  .chain((template) =>
    fc.tuple(fc.constant(template), fc.record(Object.fromEntries(template.fields.map(({ name }) => [name, anyText])))),
  );

test('a form passes exactly when each field fits, and then gives a title and notes that leave nothing out', () => {
  fc.assert(
    fc.property(anyForm, ([template, fields]) => {
      const fits = template.fields.every(
        ({ name, limits }) => [...fields[name]].length <= limits.max && (!limits.min || /\S/.test(fields[name])),
      );
      expect(!problemWith(fieldsOf(template), fields)).toBe(fits);
      if (!fits) return;

      const { facts, messages } = firstDraft({ templateId: template.id, fields });
      expect(facts.title).toMatch(/^\S[^\n\p{Cs}]{0,79}$/u);
      for (const typed of Object.values(fields)) expect(messages[1].content).toContain(typed.trim());
    }),
  );
});

test('no text can close its own quotation', () => {
  fc.assert(
    fc.property(fc.constantFrom(...WRITING_ACTIONS), anyText, (action, text) => {
      expect(followUp(action, text, 50).messages[1].content.match(/<\/quoted>/g)).toHaveLength(1);
    }),
  );
});

test('Continue keeps the whole text and sends its end; the other actions send all of it', () => {
  const story = fc.string({ unit: fc.constantFrom('a', '周', '😀'), minLength: 1, maxLength: 100, size: 'max' });
  fc.assert(
    fc.property(fc.constantFrom(...WRITING_ACTIONS), story, (action, text) => {
      const { lead, messages } = followUp(action, text, 50);
      const sent = messages[1].content.split('\n')[1];
      expect(text.endsWith(sent)).toBe(true);
      expect([lead, countChars(sent)]).toEqual(
        action === 'continue' ? [`${text}\n\n`, Math.min(50, countChars(text))] : ['', countChars(text)],
      );
    }),
  );
});

test('each action gives the model an order of its own', () => {
  const orders = WRITING_ACTIONS.map((action) => followUp(action, 'Text.', 50).messages[0].content);
  expect(new Set(orders.filter((order) => !order.includes('undefined'))).size).toBe(5);
});
