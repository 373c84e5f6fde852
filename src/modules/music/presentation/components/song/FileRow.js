import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice, IconButton, Spinner, Tag, Text } from '@/shared/ui';
import { useFileRow } from '../../hooks/useFileRow';

export function FileRow({ name, hint, file, bought = false }) {
  const { t } = useTranslation();
  const { kept, available, busy, failed, save, share } = useFileRow(file, bought);
  const disabled = !available || busy;
  return (
    <View className="gap-2 py-2">
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text weight="semibold">{name}</Text>
            {kept && <Tag accent="mint" label={t('song.onDevice')} />}
          </View>
          {hint && (
            <Text variant="caption" tone="faint">
              {hint}
            </Text>
          )}
        </View>
        {busy && <Spinner />}
        <IconButton icon="share-outline" label={t('song.shareFile', { name })} disabled={disabled} onPress={share} />
        <IconButton
          icon="download-outline"
          tone="cyan"
          label={t('song.download', { name })}
          disabled={disabled}
          onPress={save}
        />
      </View>
      <ErrorNotice error={failed?.error} onRetry={failed?.retry} />
    </View>
  );
}
