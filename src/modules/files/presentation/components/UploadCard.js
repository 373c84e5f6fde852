import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorNotice, IconTile, LitCard, Text } from '@/shared/ui';
import { KIND_ICONS } from '../labels';

function Accepted({ icon, accent, formats, limits }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile name={icon} accent={accent} />
      <View className="flex-1">
        <Text variant="small" weight="semibold">
          {formats}
        </Text>
        <Text variant="caption" tone="faint">
          {limits}
        </Text>
      </View>
    </View>
  );
}

export function UploadCard({ picking, disabled }) {
  const { t } = useTranslation();
  return (
    <LitCard working={picking.busy} className="gap-4 p-4">
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="heading">
          {t('files.uploadTitle')}
        </Text>
        <Text variant="small" tone="soft">
          {t('files.uploadText')}
        </Text>
      </View>
      <Accepted icon={KIND_ICONS.document} formats={t('files.documents')} limits={t('files.documentLimits')} />
      <Accepted
        icon={KIND_ICONS.video}
        accent="mint"
        formats={t('files.recordings')}
        limits={t('files.recordingLimits')}
      />
      <ErrorNotice error={picking.error} />
      <Button
        icon="cloud-upload-outline"
        label={t('files.choose')}
        busy={picking.busy}
        disabled={disabled}
        onPress={picking.run}
      />
    </LitCard>
  );
}
