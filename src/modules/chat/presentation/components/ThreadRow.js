import { useTranslation } from 'react-i18next';
import { shortWhen } from '@/shared/lib/dates';
import { AgentAvatar, IconTile, ListRow } from '@/shared/ui';

export function ThreadRow({ thread, ...touch }) {
  const { t } = useTranslation();
  const { title, preview, updatedAt, agent, agentName, agentRemoved, fileName } = thread;
  const icon = fileName ? 'document-text-outline' : 'chatbubble-outline';
  const notes = [agentName, agentRemoved && t('chat.agentRemoved'), fileName, shortWhen(updatedAt)];
  return (
    <ListRow
      {...touch}
      start={agent ? <AgentAvatar agent={agent} /> : <IconTile name={icon} accent={agentRemoved ? 'plain' : 'cyan'} />}
      title={title}
      text={preview}
      note={notes.filter(Boolean).join(' · ')}
    />
  );
}
