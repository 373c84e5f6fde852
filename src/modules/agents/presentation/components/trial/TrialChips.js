import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/shared/ui';

/** The starters before a trial begins, and what to do about its latest answer afterwards. */
export function TrialChips({ trial: { fields, turns, canAsk, editedSince, ask, carryToGuide }, setMode }) {
  const { t } = useTranslation();
  const last = turns.at(-1);

  function tellGuide() {
    carryToGuide();
    setMode('chat');
  }

  return (
    <ChipRow>
      {!last &&
        fields.starters.map((starter) => (
          <Chip key={starter} label={starter} disabled={!canAsk} onPress={() => ask(starter)} />
        ))}
      {last?.answer.status === 'done' && (
        <>
          {editedSince && (
            <Chip
              accent="cyan"
              icon="refresh"
              label={t('trial.askAgain')}
              disabled={!canAsk}
              onPress={() => ask(last.question, { again: true })}
            />
          )}
          <Chip accent="violet" icon="sparkles" label={t('trial.tellGuide')} onPress={tellGuide} />
        </>
      )}
    </ChipRow>
  );
}
