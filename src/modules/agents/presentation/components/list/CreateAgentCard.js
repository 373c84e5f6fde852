import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '@/shared/lib/routes';
import { Icon, IconTile, LitCard, Text, Touch } from '@/shared/ui';

export function CreateAgentCard({ compact = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LitCard className="">
      <Touch
        onPress={() => navigation.navigate(ROUTES.newAgent)}
        className={`flex-row items-center gap-3 px-3.5 ${compact ? 'py-2' : 'py-3.5'}`}
      >
        <IconTile name="sparkles" accent="violet" />
        <View className="flex-1">
          <Text weight="bold">{t('agents.create')}</Text>
          {!compact && (
            <Text variant="small" tone="soft">
              {t('agents.createText')}
            </Text>
          )}
        </View>
        <Icon name="add-circle" size={30} tone="cyan" />
      </Touch>
    </LitCard>
  );
}
