import { useTranslation } from 'react-i18next';
import { BUILT_IN_ABILITIES, CATEGORIES } from '#rules/agent';
import { useMissingServices } from '@/shared/hooks/useMissingServices';
import { Chip, ChipRow } from '@/shared/ui';
import { ABILITY_ICONS } from '../../../domain/choices';
import { INTERVIEW_STEPS } from '../../../domain/interview';
import { useAbilities } from '../../hooks/useAbilities';
import { useDraftField } from '../../hooks/useDraft';
import { useAskTrial } from '../../hooks/useTrial';
import { abilityLabel, valueText } from '../../labels';

function Choices({ texts, onChoose }) {
  return texts.map((text) => <Chip key={text} label={text} onPress={() => onChoose(text)} />);
}

function AbilityAnswers({ chat }) {
  const { t } = useTranslation();
  const { chosen, switchOf } = useAbilities();
  const isMissing = useMissingServices();
  return (
    <>
      {BUILT_IN_ABILITIES.filter(({ service }) => !isMissing(service)).map(({ id }) => (
        <Chip key={id} icon={ABILITY_ICONS[id]} label={abilityLabel(id)} {...switchOf(id)} />
      ))}
      <Chip
        accent="violet"
        icon="arrow-forward"
        label={t(chosen.length > 0 ? 'guide.next' : 'guide.skip')}
        onPress={() => chat.moveOn(valueText('abilities', chosen) || t('guide.skip'))}
      />
    </>
  );
}

function CategoryAnswers({ chat }) {
  const { t } = useTranslation();
  return <Choices texts={CATEGORIES.map((id) => t(`categories.${id}`))} onChoose={chat.answer} />;
}

function OpenerAnswers({ chat }) {
  const { t } = useTranslation();
  const [name] = useDraftField('name');
  return (
    <>
      <Choices texts={[t('guide.plainOpener', { name })]} onChoose={chat.answer} />
      <Choices texts={[t('guide.skip')]} onChoose={chat.moveOn} />
    </>
  );
}

function AfterInterview({ chat: { last, ask, revisit } }) {
  const { t } = useTranslation();
  return (
    <>
      {INTERVIEW_STEPS.map((step) => (
        <Chip key={step} icon="create-outline" label={t(`fields.${step}`)} onPress={() => revisit(step)} />
      ))}
      {last.unanswered && (
        <Chip accent="violet" icon="refresh" label={t('guide.tryModel')} onPress={() => ask(last.unanswered)} />
      )}
    </>
  );
}

function ModelAnswers({ chat: { last, ask }, setMode }) {
  const { t } = useTranslation();
  const askTrial = useAskTrial();
  const [role] = useDraftField('role');
  const question = last?.question;
  const examples = t(role ? 'guide.editIdeas' : 'guide.ideas', { returnObjects: true });

  function askAgain() {
    setMode('trial');
    askTrial(question, { again: true });
  }

  return (
    <>
      {Boolean(question) && <Chip accent="violet" icon="refresh" label={t('trial.askAgain')} onPress={askAgain} />}
      <Choices texts={last ? (last.suggestions ?? []) : examples} onChoose={(text) => ask({ text })} />
    </>
  );
}

const BY_LINE = {
  abilities: AbilityAnswers,
  category: CategoryAnswers,
  opener: OpenerAnswers,
  done: AfterInterview,
  pick: AfterInterview,
};

/** Answers to the guide's latest question that take one tap. */
export function Suggestions({ chat, setMode }) {
  const Answers = chat.last?.line ? BY_LINE[chat.last.line] : ModelAnswers;
  if (!Answers || chat.error) return null;
  return (
    <ChipRow>
      <Answers chat={chat} setMode={setMode} />
    </ChipRow>
  );
}
