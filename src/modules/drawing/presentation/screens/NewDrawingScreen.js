import { useTranslation } from 'react-i18next';
import { PICTURE_COUNTS, PROMPT_LIMITS, RATIOS } from '#rules/drawing';
import { Button, ErrorNotice, Footer, FormField, Screen, ScrollBody, Section, Segmented, Select } from '@/shared/ui';
import { useNewDrawing } from '../hooks/useNewDrawing';

const COUNTS = PICTURE_COUNTS.map((value) => ({ value, label: String(value) }));

export function NewDrawingScreen() {
  const { t } = useTranslation();
  const { control, ratio, count, online, busy, error, generate } = useNewDrawing();
  // A colon in a text's key would name a namespace.
  const ratios = RATIOS.map((value) => ({ value, label: t(`drawing.ratios.${value.replace(':', 'x')}`) }));
  return (
    <Screen title={t('drawing.newTitle')}>
      <ScrollBody>
        <FormField
          multiline
          control={control}
          name="prompt"
          label={t('drawing.prompt')}
          placeholder={t('drawing.example')}
          hint={t('drawing.hint')}
          limits={PROMPT_LIMITS}
          className="max-h-72 min-h-36"
        />
        <Select label={t('drawing.ratio')} options={ratios} value={ratio.value} onChange={ratio.onChange} />
        <Section label={t('drawing.count')}>
          <Segmented choice label={t('drawing.count')} options={COUNTS} value={count.value} onChange={count.onChange} />
        </Section>
      </ScrollBody>
      <Footer>
        <ErrorNotice error={error} onRetry={generate} />
        <Button icon="sparkles" label={t('drawing.generate')} busy={busy} disabled={!online} onPress={generate} />
      </Footer>
    </Screen>
  );
}
