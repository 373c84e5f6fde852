import { useTranslation } from 'react-i18next';
import { VISIBILITIES } from '#rules/agent';
import { Segmented, Text } from '@/shared/ui';

export function VisibilityChoice({ value, onChange }) {
  const { t } = useTranslation();
  const options = VISIBILITIES.map((each) => ({
    value: each,
    label: t(`visibility.${each}.name`),
    hint: t(`visibility.${each}.hint`),
  }));
  return (
    <>
      <Segmented choice label={t('fields.visibility')} options={options} value={value} onChange={onChange} />
      <Text variant="caption" tone="faint" aria-live="polite">
        {t(`visibility.${value}.about`)}
      </Text>
    </>
  );
}
