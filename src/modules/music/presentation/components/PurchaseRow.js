import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shortWhen } from '@/shared/lib/dates';
import { IconTile, ListRow } from '@/shared/ui';
import { PurchaseStatus } from './PurchaseParts';

export function PurchaseRow({ purchase: { songId, title, status, boughtAt }, onOpen }) {
  const { t } = useTranslation();
  return (
    <ListRow
      start={<IconTile name="layers-outline" accent="mint" />}
      title={title ?? t('purchases.deletedSong')}
      note={t('purchases.bought', { when: shortWhen(boughtAt) })}
      end={
        <View className="pr-2">
          <PurchaseStatus status={status} />
        </View>
      }
      disabled={!songId}
      onPress={() => onOpen(songId)}
    />
  );
}
