import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CreateAgentCard } from '@/modules/agents';
import { Screen, ScrollBody } from '@/shared/ui';
import { TOOLS } from '../../domain/tools';
import { ToolTile } from '../components/ToolTile';

export function HubScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('hub.title')}>
      <ScrollBody>
        <CreateAgentCard />
        <View className="flex-row flex-wrap gap-3">
          {TOOLS.map((tool) => (
            <ToolTile key={tool.id} tool={tool} />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}
