import fc from 'fast-check';
import { agentText, BLANK_TEXT, TEXT_FIELDS } from '../_shared/rules/agent.js';
import { changesFrom } from './proposal.js';

const draft = { ...BLANK_TEXT, name: 'Cook', role: 'You cook with what is in the cupboard.' };
const text = (maxLength) => fc.string({ maxLength, size: 'max' });

const anyProposal = fc.record({
  concerns: fc.subarray(TEXT_FIELDS),
  patch: fc.record(
    {
      name: text(40),
      opener: text(20),
      abilities: fc.array(text(65), { maxLength: 12 }),
      roleEdits: fc.array(
        fc.record({
          action: fc.constantFrom('append', 'replace', 'rewrite'),
          find: fc.constantFrom('cook', 'absent'),
          text: text(30),
        }),
        { maxLength: 2 },
      ),
    },
    { requiredKeys: [] },
  ),
});

function outcomeOf(proposal) {
  try {
    return { changes: changesFrom(proposal, { draft }) };
  } catch ({ code }) {
    return { changes: {}, code };
  }
}

test('any proposal is refused whole, or changes only what it concerns and leaves a valid agent', () => {
  fc.assert(
    fc.property(anyProposal, (proposal) => {
      const { changes, code = 'bad_reply' } = outcomeOf(proposal);
      expect(code).toBe('bad_reply');
      expect(proposal.concerns).toEqual(expect.arrayContaining(Object.keys(changes)));
      expect(agentText.safeParse({ ...draft, ...changes }).success).toBe(true);
    }),
  );
});

test('a replacement goes into the role literally, and the rest of the role stays', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('$&', '$1', "$'", '{{', 'a', '😀'), minLength: 1 }), (words) => {
      const { changes } = outcomeOf({
        concerns: ['role'],
        patch: { roleEdits: [{ action: 'replace', find: 'cook', text: words }] },
      });
      expect(changes).toEqual({ role: `You ${words} with what is in the cupboard.` });
    }),
  );
});
