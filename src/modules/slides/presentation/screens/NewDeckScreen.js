import { useTranslation } from 'react-i18next';
import { Screen } from '@/shared/ui';
import { OptionsStep } from '../components/brief/OptionsStep';
import { TopicStep } from '../components/brief/TopicStep';
import { StepBar } from '../components/Steps';
import { useBrief } from '../hooks/useBrief';

const STEP_VIEWS = { topic: TopicStep, options: OptionsStep };

export function NewDeckScreen() {
  const { t } = useTranslation();
  const form = useBrief();
  const Step = STEP_VIEWS[form.brief.step];
  return (
    <Screen title={t('slides.title')} accent="violet">
      <StepBar step={form.brief.step} />
      <Step {...form} />
    </Screen>
  );
}
