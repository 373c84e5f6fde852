import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile, Text, Touch } from '@/shared/ui';

export function ToolTile({ tool: { id, route, icon, accent } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touch
      onPress={() => navigation.navigate(route)}
      className="min-w-[40%] flex-1 rounded-feature border border-white/10 bg-card py-4 pl-4 pr-2"
    >
      <IconTile name={icon} accent={accent} />
      <Text weight="bold" className="pt-3">
        {t(`hub.tools.${id}.name`)}
      </Text>
      <Text variant="caption" tone="faint">
        {t(`hub.tools.${id}.hint`)}
      </Text>
    </Touch>
  );
}
