import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from '@/shared/lib/keyboard';
import { ROUTES } from '@/shared/lib/routes';
import { capsuleGlow, colors } from '@/shared/theme';
import { Icon, Text, Touch } from '@/shared/ui';
import { TABS } from './screens';

function RaisedDisc({ icon, active }) {
  return (
    <LinearGradient
      colors={[colors.cyan, colors.violet]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: 56, height: 56, borderRadius: 28, padding: 2.5 }}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-capsule">
        <Icon name={icon} size={26} tone={active ? 'cyan' : 'ink'} />
      </View>
    </LinearGradient>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;
  return (
    <View
      className="absolute inset-x-2.5 items-center"
      style={{ bottom: Math.max(insets.bottom + 10, 20), pointerEvents: 'box-none' }}
    >
      <View role="tablist" aria-label={t('shell.tabs')} className="w-full max-w-[620px] flex-row items-end px-2">
        <View className="absolute inset-x-0 bottom-0 top-5 rounded-[40px] bg-capsule" style={capsuleGlow} />
        {TABS.map(({ name, icon, label }, index) => {
          const active = index === state.index;
          return (
            <Touch
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              className="min-h-16 flex-1 items-center justify-end gap-0.5 pb-2.5"
            >
              {name === ROUTES.agents ? (
                <RaisedDisc icon={icon} active={active} />
              ) : (
                <Icon name={active ? icon : `${icon}-outline`} size={24} tone={active ? 'cyan' : 'faint'} />
              )}
              <Text
                variant="caption"
                weight="semibold"
                tone={active ? 'cyan' : 'faint'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {t(label)}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}
