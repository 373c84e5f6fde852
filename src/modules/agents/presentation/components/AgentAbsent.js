import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '@/shared/lib/routes';
import { EmptyState, QueryState, ScrollBody } from '@/shared/ui';

/** Stands in for an agent that a query is still looking for, or did not find. */
export function AgentAbsent({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const browse = { label: t('agent.browse'), onPress: () => navigation.popTo(ROUTES.home, { screen: ROUTES.agents }) };
  return (
    <ScrollBody>
      {query.isSuccess || query.error?.code === 'not_found' ? (
        <EmptyState icon="unlink-outline" title={t('agent.goneTitle')} text={t('agent.goneText')} action={browse} />
      ) : (
        <QueryState query={query} />
      )}
    </ScrollBody>
  );
}
