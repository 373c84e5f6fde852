import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, IconTile, ListRow } from '@/shared/ui';
import { STARTERS } from '../../domain/starters';

export function FirstConversation({ onOpen }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <EmptyState
        icon="chatbubbles-outline"
        title={t('chat.emptyTitle')}
        text={t('chat.emptyText')}
        action={{ label: t('chat.askAnything'), icon: 'create-outline', onPress: onOpen }}
      />
      {STARTERS.map(({ id, icon, accent }) => (
        <ListRow
          key={id}
          start={<IconTile name={icon} accent={accent} />}
          title={t(`chat.starters.${id}.label`)}
          onPress={() => onOpen({ starter: id })}
        />
      ))}
    </View>
  );
}
