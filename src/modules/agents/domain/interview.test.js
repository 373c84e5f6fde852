import '@/core/i18n';
import fc from 'fast-check';
import { t } from 'i18next';
import { agentText } from '#rules/agent';
import { BLANK_FIELDS, newDraft } from './draft';
import { beginInterview, readAnswer, withAnswer } from './interview';

function afterNoReplyTo(text, agent) {
  const draft = { ...newDraft('id', agent), talk: [{ role: 'user', id: '1', text }] };
  return { ...draft, ...beginInterview(draft) };
}

function answering(draft, text) {
  if (draft.interview.length === 0) return draft;
  const { value, problem } = readAnswer(draft, text, t);
  return problem ? draft : { ...draft, ...withAnswer(draft, text, value) };
}

test('whatever is typed along the way, the interview ends in a valid agent', () => {
  const anything = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 80, size: 'max' }),
    fc.constantFrom('x'.repeat(2001), 'a,b,c,d,e,f,g,h,i,j,k'),
  );
  fc.assert(
    fc.property(anything, fc.array(anything), (first, typed) => {
      const draft = [...typed, 'You help with homework.', 'Tutor', 'Hints', 'study', 'Hello!'].reduce(
        answering,
        afterNoReplyTo(first),
      );
      expect(draft.interview).toEqual([]);
      expect(agentText.safeParse(draft.fields).success).toBe(true);
    }),
  );
});

test.each([
  ['abilities', 'Web Search，行程、Budgets under 1,000; draw', ['web_search', '行程', 'Budgets under 1,000', 'draw']],
  ['category', ' ROLE PLAY. ', 'roleplay'],
  ['name', ' Chef\nBo ', 'Chef Bo'],
])('the answer for %s is read as people write it', (step, text, value) => {
  expect(readAnswer({ interview: [step], fields: BLANK_FIELDS }, text, t)).toEqual({ value });
});

test('a first description that is too long goes back to the composer whole', () => {
  expect(afterNoReplyTo('x'.repeat(2001))).toMatchObject({ typing: 'x'.repeat(2001), fields: { role: '' } });
});

test('a request to change a finished agent is never taken for its role', () => {
  const agent = { ...BLANK_FIELDS, name: 'Cook', role: 'You cook dinner.' };
  expect(afterNoReplyTo('make it more cheerful', agent)).toMatchObject({ fields: agent, interview: [] });
});
