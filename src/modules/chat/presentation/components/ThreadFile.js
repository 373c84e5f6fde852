import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '@/shared/lib/routes';
import { Button, Icon, Text } from '@/shared/ui';

/** Names the file that a thread's answers draw on, or drew on until it was deleted. */
export function ThreadFile({ thread: { fileId, fileName } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-11 flex-row items-center gap-2 border-b border-white/10 pl-4 pr-1">
      <Icon name="document-text-outline" size={16} tone={fileId ? 'cyan' : 'amber'} />
      <Text variant="small" tone="soft" numberOfLines={1} className="flex-1">
        {fileName}
      </Text>
      {fileId ? (
        <Button
          small
          kind="link"
          label={t('chat.openFile')}
          onPress={() => navigation.navigate(ROUTES.file, { fileId })}
        />
      ) : (
        <Text variant="small" tone="amber" className="pr-3">
          {t('chat.fileRemoved')}
        </Text>
      )}
    </View>
  );
}
