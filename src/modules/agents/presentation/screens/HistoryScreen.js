import { useTranslation } from 'react-i18next';
import { Screen, ScrollBody, Text } from '@/shared/ui';
import { AgentAbsent } from '../components/AgentAbsent';
import { RestoreSheet } from '../components/history/RestoreSheet';
import { RevisionRow } from '../components/history/RevisionRow';
import { useHistory } from '../hooks/useHistory';

export function HistoryScreen({ route }) {
  const { t } = useTranslation();
  const { revisions, chosen, choose, restoring } = useHistory(route.params.agentId);
  const all = revisions.data ?? [];
  return (
    <Screen title={t('history.title')} accent="violet">
      {all.length > 0 ? (
        <ScrollBody>
          <Text variant="small" tone="soft">
            {t('history.about')}
          </Text>
          {all.map((revision, index) => (
            <RevisionRow
              key={revision.revision}
              revision={revision}
              previous={all[index + 1]}
              isCurrent={index === 0}
              onPress={() => choose(revision)}
            />
          ))}
          {chosen && (
            <RestoreSheet revision={chosen} current={all[0]} restoring={restoring} onClose={() => choose(undefined)} />
          )}
        </ScrollBody>
      ) : (
        <AgentAbsent query={revisions} />
      )}
    </Screen>
  );
}
