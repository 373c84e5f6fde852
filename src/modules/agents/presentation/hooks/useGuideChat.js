import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readAnswer, revisiting, withAnswer } from '../../domain/interview';
import { useDraft, useDraftPart } from './useDraft';
import { useGuide } from './useGuide';

/** The conversation in Chat mode. What is typed answers the interview's open `step`, or else goes to the model. */
export function useGuideChat() {
  const { t } = useTranslation();
  const draft = useDraft();
  const guide = useGuide();
  const step = useDraftPart(({ interview }) => interview?.[0]);
  const [problem, setProblem] = useState();

  function answer(text, also) {
    const read = readAnswer(draft.read(), text, t);
    setProblem(read.problem);
    if (!read.problem) draft.update((now) => ({ ...withAnswer(now, text, read.value), ...also }));
  }

  return {
    ...guide,
    step,
    problem,
    answer,
    revisit: (field) => draft.update((now) => revisiting(now, field)),
    moveOn(text) {
      setProblem(undefined);
      draft.update((now) => withAnswer(now, text, now.fields[step]));
    },
    type(typing) {
      setProblem(undefined);
      draft.update(() => ({ typing }));
    },
    send(text) {
      if (step) answer(text, { typing: '' });
      else guide.ask({ text, exchange: draft.read().exchange }, { typing: '', exchange: undefined });
    },
  };
}
