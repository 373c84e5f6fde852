import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tidyList } from '#rules/agent';
import { firstChars, oneLine } from '#rules/text';
import { LitCard, Tag, Text } from '@/shared/ui';
import { useDraftPart } from '../../hooks/useDraft';
import { useGuidePreview } from '../../hooks/useGuide';
import { AbilityTags } from '../AbilityTags';
import { DraftAvatar } from '../OwnAvatar';

/** The agent so far. It fills in while the guide's reply streams. */
export function PreviewCard({ compact }) {
  const { t } = useTranslation();
  const preview = useGuidePreview();
  const { name, tagline, category, abilities, role } = { ...useDraftPart((draft) => draft.fields), ...preview };
  return (
    <View role="group" aria-label={t('guide.preview')} className="px-4 py-1">
      <LitCard working={Boolean(preview)} className={compact ? 'px-3 py-2' : 'gap-2.5 p-3'}>
        <View className="flex-row items-center gap-3">
          <DraftAvatar name={name} size={compact ? 32 : 44} />
          <View className="flex-1">
            <Text weight="bold" tone={name ? 'ink' : 'soft'} numberOfLines={1}>
              {name || t('builder.unnamed')}
            </Text>
            <Text variant="small" tone={tagline || role ? 'soft' : 'faint'} numberOfLines={1}>
              {tagline || oneLine(firstChars(role, 120)) || t('guide.previewText')}
            </Text>
          </View>
          {name !== '' && <Tag accent="violet" label={t(`categories.${category}`)} />}
        </View>
        {!compact && <AbilityTags abilities={tidyList(abilities)} most={3} />}
      </LitCard>
    </View>
  );
}
