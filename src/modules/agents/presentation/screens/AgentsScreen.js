import { useTranslation } from 'react-i18next';
import { useCompactHeight } from '@/shared/hooks/useCompactHeight';
import { EmptyState, PagedList, Screen, Segmented } from '@/shared/ui';
import { AgentRow } from '../components/list/AgentRow';
import { CatalogueFilter } from '../components/list/CatalogueFilter';
import { CreateAgentCard } from '../components/list/CreateAgentCard';
import { DraftList } from '../components/list/DraftList';
import { useAgentLists } from '../hooks/useAgentLists';

export function AgentsScreen() {
  const { t } = useTranslation();
  const { view, setView, filter, clearFilter, query, create, open } = useAgentLists();
  const compact = useCompactHeight();
  const views = ['discover', 'mine'].map((value) => ({ value, label: t(`agents.${value}`) }));

  const header = (
    <>
      <CreateAgentCard compact={compact} />
      <Segmented label={t('agents.title')} options={views} value={view} onChange={setView} />
      <DraftList most={view === 'mine' ? Infinity : 1} />
      {view === 'discover' && <CatalogueFilter {...filter} />}
    </>
  );
  const empty =
    view === 'mine' ? (
      <EmptyState
        compact={compact}
        icon="sparkles-outline"
        title={t('agents.noneTitle')}
        text={t('agents.noneText')}
        action={{ label: t('agents.createFirst'), onPress: create }}
      />
    ) : (
      <EmptyState
        compact={compact}
        icon="search-outline"
        title={t('agents.noMatchTitle')}
        text={t('agents.noMatchText')}
        action={{ label: t('agents.showAll'), kind: 'quiet', onPress: clearFilter }}
      />
    );

  return (
    <Screen title={t('agents.title')} accent="violet">
      <PagedList
        query={query}
        header={header}
        empty={empty}
        compact={compact}
        renderRow={(agent) => <AgentRow agent={agent} onOpen={open} />}
      />
    </Screen>
  );
}
