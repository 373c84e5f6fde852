import { pickFields, sameValue, TRIAL_FIELDS } from '#rules/agent';
import { useMembersOnly } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/hooks/useOnline';
import { useKeyed } from '@/shared/lib/keyedState';
import { askTrial } from '../../application/askTrial';
import { firstInvalid, tidied } from '../../domain/draft';
import { streamTrial } from '../../infrastructure/builderFunctions';
import { trials } from '../../infrastructure/draftStore';
import { useDraft, useDraftPart } from './useDraft';

const NO_TURNS = [];

const agentOf = (fields) => pickFields(tidied(fields), TRIAL_FIELDS);
const isAnswering = (turns) => turns.at(-1)?.answer.status === 'streaming';

/** Returns `ask(question, {again, typed})`, which puts a question to the draft as it stands. */
export function useAskTrial() {
  const draft = useDraft();
  return useMembersOnly()((question, { again, typed } = {}) => {
    const turns = trials.read(draft.key) ?? NO_TURNS;
    const { fields } = draft.read();
    if (isAnswering(turns) || firstInvalid(fields, TRIAL_FIELDS)) return;
    if (typed) draft.update(() => ({ trialTyping: '' }));
    askTrial(
      { agent: agentOf(fields), turns, question, again },
      { stream: streamTrial, show: (next) => trials.write(draft.key, next) },
    );
  });
}

export function useTrial() {
  const draft = useDraft();
  const online = useOnline();
  const fields = useDraftPart((whole) => whole.fields);
  const turns = useKeyed(trials, draft.key) ?? NO_TURNS;
  const last = turns.at(-1);
  const invalid = firstInvalid(fields, TRIAL_FIELDS);

  return {
    fields: tidied(fields),
    turns,
    invalid,
    busy: isAnswering(turns),
    canAsk: online && !invalid && !isAnswering(turns),
    editedSince: Boolean(last) && !sameValue(last.agent, agentOf(fields)),
    typing: useDraftPart(({ trialTyping }) => trialTyping),
    type: (trialTyping) => draft.update(() => ({ trialTyping })),
    ask: useAskTrial(),
    restart: () => trials.write(draft.key, undefined),
    carryToGuide: () =>
      draft.update(() => ({ exchange: { question: last.question, answer: last.answer.text }, interview: undefined })),
  };
}
