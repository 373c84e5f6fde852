import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Tag, Working } from '@/shared/ui';
import { VersionSheet } from './VersionSheet';

const SAVE_STATES = {
  saved: { icon: 'checkmark', accent: 'mint' },
  saving: { icon: 'cloud-upload-outline' },
  kept: { icon: 'phone-portrait-outline', accent: 'amber' },
};

/** Which version is shown, and what the AI is doing or else where the latest typing is. */
export function VersionBar({ writing, working, saveState, choice }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-[60px] flex-row items-center justify-between gap-2 border-b border-white/10 px-4 py-2">
      {writing && (
        <Chip
          icon="time-outline"
          label={t('writing.position', { n: writing.currentVersion, total: writing.versions.length })}
          disabled={Boolean(working)}
          onPress={choice.open}
        />
      )}
      <View className="shrink">
        {working ? (
          <Working label={t(`writing.actions.${working}.working`)} />
        ) : (
          <Tag {...SAVE_STATES[saveState]} label={t(`writing.edits.${saveState}`)} />
        )}
      </View>
      {writing && choice.isOpen && <VersionSheet writing={writing} choice={choice} />}
    </View>
  );
}
