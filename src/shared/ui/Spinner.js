import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../theme';
import { Text } from './Text';

export function Spinner({ tone = 'cyan', size = 'small' }) {
  const { t } = useTranslation();
  return <ActivityIndicator color={colors[tone]} size={size} aria-label={t('common.loading')} />;
}

/** Says what the AI is doing. */
export function Working({ label }) {
  return (
    <View aria-live="polite" className="min-h-6 flex-row items-center gap-2">
      <Spinner tone="lilac" />
      <Text variant="small" tone="lilac" className="shrink">
        {label}
      </Text>
    </View>
  );
}
