import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow, ErrorNotice, Menu } from '@/shared/ui';
import { useAvatarChoice } from '../../hooks/useAvatarChoice';
import { useDraftField } from '../../hooks/useDraft';
import { DraftAvatar } from '../OwnAvatar';

export function AvatarPicker() {
  const { t } = useTranslation();
  const [avatarId] = useDraftField('avatarId');
  const [choosing, setChoosing] = useState(false);
  const { pick, picking, draw, drawing, remove } = useAvatarChoice();
  return (
    <View role="group" aria-label={t('fields.avatarId')} className="gap-2">
      <View className="flex-row items-center gap-3">
        <DraftAvatar size={56} />
        <View className="flex-1">
          <ChipRow>
            <Chip icon="image-outline" label={t('avatar.photo')} onPress={() => setChoosing(true)} />
            <Chip accent="violet" icon="sparkles" label={t('avatar.generate')} busy={drawing.busy} onPress={draw} />
          </ChipRow>
        </View>
      </View>
      <ErrorNotice error={picking.error} onRetry={picking.retry} />
      <ErrorNotice error={drawing.error} onRetry={drawing.retry} />
      <Menu
        title={t('fields.avatarId')}
        visible={choosing}
        onClose={() => setChoosing(false)}
        actions={[
          { icon: 'camera-outline', label: t('common.takePhoto'), onPress: () => pick('camera') },
          { icon: 'images-outline', label: t('common.choosePhoto'), onPress: () => pick('photos') },
          avatarId && { icon: 'trash-outline', label: t('avatar.remove'), danger: true, onPress: remove },
        ]}
      />
    </View>
  );
}
