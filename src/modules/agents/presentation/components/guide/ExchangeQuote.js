import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '@/shared/ui';

/** The trial exchange that a message to the guide is about. */
export function ExchangeQuote({ exchange, onRemove }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center border-l-2 border-lilac pl-2.5">
      <View className="shrink grow">
        <Text variant="caption" weight="semibold" tone="lilac">
          {t('guide.aboutTrial')}
        </Text>
        <Text variant="small" tone="soft" numberOfLines={1}>
          {exchange.question}
        </Text>
      </View>
      {onRemove && (
        <IconButton icon="close" size={20} tone="soft" label={t('guide.leaveOutTrial')} onPress={onRemove} />
      )}
    </View>
  );
}
