import { useTranslation } from 'react-i18next';
import { Screen } from '@/shared/ui';
import { Absent } from '@/shared/ui/Absent';
import { OutlineStep } from '../components/outline/OutlineStep';
import { PreviewStep } from '../components/preview/PreviewStep';
import { StepBar } from '../components/Steps';
import { TemplateStep } from '../components/TemplateStep';
import { useDeck } from '../hooks/useDeck';

const STEP_VIEWS = { outline: OutlineStep, template: TemplateStep, preview: PreviewStep };

export function DeckScreen({ route }) {
  const { t } = useTranslation();
  const { query, step, goTo } = useDeck(route.params.deckId);
  const Step = STEP_VIEWS[step];
  return (
    <Screen title={query.data?.title ?? t('slides.title')} accent="violet">
      {step ? (
        <>
          <StepBar step={step} />
          <Step key={query.data.id} deck={query.data} goTo={goTo} />
        </>
      ) : (
        <Absent query={query} />
      )}
    </Screen>
  );
}
