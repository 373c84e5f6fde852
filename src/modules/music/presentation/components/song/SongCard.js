import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconTile, LitCard, Text } from '@/shared/ui';

/** A song's title and style. With a player as its `children`, it is the screen's lit card. */
export function SongCard({ song, children }) {
  const { t } = useTranslation();
  const Frame = children ? LitCard : Card;
  return (
    <Frame className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile name="musical-notes" accent="mint" />
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading">
            {song.title}
          </Text>
          <Text variant="small" tone="soft">
            {t(`studio.styles.${song.style}`)}
          </Text>
        </View>
      </View>
      {children}
    </Frame>
  );
}
