import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, ErrorNotice, Footer, IconButton, Text, ToastHost } from '@/shared/ui';

function Actions({ save, share, saving, sharing, disabled, error, retry }) {
  const { t } = useTranslation();
  const both = { disabled, className: 'flex-1' };
  return (
    <View className="w-full max-w-column gap-2 self-center">
      <ErrorNotice error={error} onRetry={retry} />
      <View className="flex-row gap-3">
        <Button {...both} kind="quiet" icon="share-outline" label={t('common.share')} busy={sharing} onPress={share} />
        <Button {...both} icon="download-outline" label={t('common.save')} busy={saving} onPress={save} />
      </View>
    </View>
  );
}

/** One picture, as large as the screen allows. */
export function FullView({ title, prompt, image, actions, onClose }) {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-page" style={{ paddingTop }}>
        <View className="min-h-16 flex-row items-center gap-2 px-1.5">
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <Text role="heading" aria-level={2} variant="bar">
            {title}
          </Text>
        </View>
        <Image
          source={image.source}
          onError={image.onError}
          accessibilityLabel={prompt}
          contentFit="contain"
          style={{ flex: 1 }}
        />
        <Footer hairline={false}>
          <Actions {...actions} />
        </Footer>
      </View>
      <ToastHost />
    </Modal>
  );
}
