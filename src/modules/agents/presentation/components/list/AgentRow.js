import { useTranslation } from 'react-i18next';
import { AgentAvatar, ListRow } from '@/shared/ui';
import { categoryAndUses } from '../../labels';

export function AgentRow({ agent, onOpen }) {
  const { t } = useTranslation();
  const visibility = agent.visibility ? `${t(`visibility.${agent.visibility}.name`)} · ` : '';
  return (
    <ListRow
      start={<AgentAvatar agent={agent} />}
      title={agent.name}
      text={agent.tagline}
      note={visibility + categoryAndUses(agent)}
      onPress={() => onOpen(agent)}
    />
  );
}
