import { useTranslation } from 'react-i18next';
import { Button, Footer, IconButton, Screen, ScrollBody } from '@/shared/ui';
import { AgentAbsent } from '../components/AgentAbsent';
import { AgentProfile } from '../components/detail/AgentProfile';
import { OwnerActions } from '../components/detail/OwnerActions';
import { ReportSheet } from '../components/detail/ReportSheet';
import { Starters } from '../components/detail/Starters';
import { useAgentDetail } from '../hooks/useAgentDetail';

export function AgentDetailScreen({ route }) {
  const { t } = useTranslation();
  const { card, agent, own, sheet, setSheet, closeSheet, canReport, report, share, startChat, toCatalogue } =
    useAgentDetail(route.params);

  const actions = agent && (
    <>
      <IconButton icon="share-outline" label={t('common.share')} onPress={share} />
      {canReport && <IconButton icon="flag-outline" label={t('agent.report')} onPress={report} />}
    </>
  );

  return (
    <Screen title={t('agent.title')} accent="violet" actions={actions}>
      {agent ? (
        <>
          <ScrollBody>
            <AgentProfile agent={agent} />
            <Starters starters={agent.starters} onAsk={startChat} />
            {own && <OwnerActions agent={own} sheet={sheet} setSheet={setSheet} />}
          </ScrollBody>
          <Footer>
            <Button icon="chatbubble" label={t('agent.startChat')} onPress={startChat} />
          </Footer>
          {sheet === 'report' && <ReportSheet agent={agent} onDone={toCatalogue} onClose={closeSheet} />}
        </>
      ) : (
        <AgentAbsent query={card} />
      )}
    </Screen>
  );
}
