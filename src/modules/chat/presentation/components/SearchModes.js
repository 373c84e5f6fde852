import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SEARCH_MODES } from '#rules/chat';
import { accents } from '@/shared/theme';
import { Icon, Text, Touch } from '@/shared/ui';

/** The search toggle. Its pills are slimmer than a Chip, so that all four are in sight on the narrowest phone. */
export function SearchModes({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('chat.search')}
      className="-my-1.5 max-w-sm flex-row flex-wrap items-center gap-x-1"
    >
      <Icon name="globe-outline" tone={value === 'off' ? 'faint' : 'cyan'} />
      {SEARCH_MODES.map((mode) => {
        const chosen = mode === value;
        const { rest, ink, chosen: lit } = chosen && mode !== 'off' ? accents.cyan : accents.plain;
        return (
          <Touch
            key={mode}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(mode)}
            className="min-h-11 min-w-11 grow justify-center"
          >
            <View className={`items-center rounded-full border px-1 py-[7px] ${chosen ? lit : rest}`}>
              <Text variant="caption" weight="semibold" tone={ink}>
                {t(`chat.modes.${mode}.label`)}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
