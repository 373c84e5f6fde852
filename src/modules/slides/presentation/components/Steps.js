import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { accents } from '@/shared/theme';
import { Button, Footer, IconButton, Text } from '@/shared/ui';
import { STEPS } from '../../domain/steps';

export function StepBar({ step }) {
  const { t } = useTranslation();
  const reached = STEPS.indexOf(step) + 1;
  return (
    <View className="gap-2 px-4 pb-2 pt-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" aria-level={2} weight="semibold" className="shrink">
          {t(`slides.steps.${step}`)}
        </Text>
        <Text variant="caption" tone="faint">
          {t('slides.step', { reached, total: STEPS.length })}
        </Text>
      </View>
      <View className="flex-row gap-1">
        {STEPS.map((each, index) => (
          <View key={each} className={`h-1 flex-1 rounded-full ${index < reached ? 'bg-cyan' : 'bg-segment'}`} />
        ))}
      </View>
    </View>
  );
}

/** A step's main button, beside the way back if it has `onPrevious`. Notices go above them as children. */
export function StepFooter({ onPrevious, children, ...button }) {
  const { t } = useTranslation();
  return (
    <Footer>
      {children}
      <View className="flex-row items-center gap-2">
        {onPrevious && (
          <IconButton
            icon="chevron-back"
            label={t('slides.previousStep')}
            onPress={onPrevious}
            className={`border ${accents.plain.rest}`}
          />
        )}
        <Button {...button} className="flex-1" />
      </View>
    </Footer>
  );
}
