import { useTranslation } from 'react-i18next';
import { shortWhen } from '@/shared/lib/dates';
import { AgentAvatar, IconTile, ListRow } from '@/shared/ui';

export function ThreadRow({ thread: { title, preview, updatedAt, agent, agentName, agentRemoved }, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      start={
        agent ? (
          <AgentAvatar agent={agent} />
        ) : (
          <IconTile name="chatbubble-outline" accent={agentRemoved ? 'plain' : 'cyan'} />
        )
      }
      title={title}
      text={preview}
      note={[agentName, agentRemoved && t('chat.agentRemoved'), shortWhen(updatedAt)].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
