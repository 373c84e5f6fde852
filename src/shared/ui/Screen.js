import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView, KeyboardAwareScrollView, useKeyboardState } from '../lib/keyboard';
import { useBottomRoom, useInTabs } from '../hooks/useBottomRoom';
import { useOnline } from '../hooks/useOnline';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const COLUMN = 'w-full max-w-column self-center';
const UNDERLINES = { cyan: 'border-cyan', violet: 'border-violet' };
// Keeps a focused field, with its error, above a footer that rides on the keyboard.
const ABOVE_KEYBOARD = 130;

function AppBar({ title, accent, start, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inTabs = useInTabs();
  return (
    <View className={`border-b-2 bg-bar ${UNDERLINES[accent]}`} style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className={`min-h-16 flex-row items-center gap-2 pr-2 ${inTabs ? 'pl-4' : 'pl-1.5'} ${COLUMN}`}>
        {!inTabs && <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />}
        {start}
        <Text role="heading" variant="bar" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        <View className="flex-row items-center">{actions}</View>
      </View>
    </View>
  );
}

function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" className="flex-row items-center justify-center gap-2 bg-amber/10 px-4 py-2">
      <Icon name="cloud-offline-outline" size={16} tone="amber" />
      <Text variant="small" tone="amber" className="shrink">
        {t('common.offline')}
      </Text>
    </View>
  );
}

/** Every screen's frame: the app bar, the offline banner, and a centred column that makes room for the keyboard. */
export function Screen({ accent = 'cyan', children, ...bar }) {
  return (
    <View className="flex-1 bg-page">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <AppBar accent={accent} {...bar} />
        <OfflineBanner />
        <View className={`flex-1 ${COLUMN}`}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen's scrolling content. */
export function ScrollBody(props) {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ gap: 16, padding: 16, paddingBottom: useBottomRoom() }}
    />
  );
}

/** Pins a screen's main button or composer. It clears the home bar, until the keyboard covers that. */
export function Footer({ hairline = true, children }) {
  const { bottom } = useSafeAreaInsets();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <View
      className={`gap-2 px-4 ${hairline ? 'border-t border-white/10 pt-3' : 'pt-2'}`}
      style={{ paddingBottom: typing ? 8 : Math.max(bottom, 16) }}
    >
      {children}
    </View>
  );
}
