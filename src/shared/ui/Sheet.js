import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from '../lib/keyboard';
import { IconButton } from './Button';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

export function Sheet({ title, visible = true, onClose, onDismiss, children }) {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + 20;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent: 'flex-end' }}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-black/70" />
        <View className="max-h-[85%] w-full max-w-column self-center rounded-t-3xl bg-sheet">
          <View className="flex-row items-center py-3 pl-5 pr-2">
            <Text role="heading" aria-level={2} variant="bar" numberOfLines={3} className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} tone="soft" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: 12, paddingHorizontal: 20, paddingBottom }}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}
