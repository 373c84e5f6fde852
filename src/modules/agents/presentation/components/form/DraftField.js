import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AGENT_LIMITS } from '#rules/agent';
import { Field } from '@/shared/ui';
import { problemOf } from '../../../domain/draft';
import { useDraftField } from '../../hooks/useDraft';
import { useFocusWhen } from '../../hooks/useFocusWhen';
import { Rework } from './Rework';

const WHILE_UNFINISHED = ['required', 'too_short'];

/** A text field of the draft. That it is too short is said only once the person has left it, or tried to save. */
export function DraftField({ field, stoppedAt, improvable = false, ...input }) {
  const { t } = useTranslation();
  const [value, setValue] = useDraftField(field);
  const [left, setLeft] = useState(false);
  const ref = useFocusWhen(stoppedAt?.field === field && stoppedAt);
  const problem = problemOf(field, value);
  return (
    <Field
      {...input}
      ref={ref}
      label={t(`fields.${field}`)}
      placeholder={t(`builder.examples.${field}`)}
      limits={AGENT_LIMITS[field]}
      value={value}
      onChangeText={setValue}
      onBlur={() => setLeft(value !== '')}
      problem={left || stoppedAt || !WHILE_UNFINISHED.includes(problem) ? problem : undefined}
    >
      <Rework field={field} kind={problem === 'too_long' ? 'shorten' : improvable && !problem && 'improve'} />
    </Field>
  );
}
