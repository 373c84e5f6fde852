import { useTranslation } from 'react-i18next';
import { AgentAvatar, IconButton, QueryState, Screen, ScrollBody, SignInPrompt } from '@/shared/ui';
import { ThreadComposer } from '../components/ThreadComposer';
import { ThreadFile } from '../components/ThreadFile';
import { ThreadMenu } from '../components/ThreadMenu';
import { ThreadOpening } from '../components/ThreadOpening';
import { TurnList } from '../components/TurnList';
import { useMenuFor } from '../hooks/useMenuFor';
import { useThread } from '../hooks/useThread';

const NEW_THREAD = {};

function Conversation({ needsSignIn, turns, agent, agentRemoved, composer }) {
  if (needsSignIn) return <SignInPrompt />;
  if (turns.loading) {
    return (
      <ScrollBody>
        <QueryState query={turns.query} />
      </ScrollBody>
    );
  }
  if (turns.rows.length === 0) return <ThreadOpening agent={agent} composer={composer} />;
  return <TurnList turns={turns} opener={agent?.opener} closed={agentRemoved} />;
}

export function ThreadScreen({ route: { params = NEW_THREAD }, navigation }) {
  const { t } = useTranslation();
  const state = useThread(params);
  const menu = useMenuFor();
  const { thread, agent } = state;
  return (
    <Screen
      title={agent?.name ?? thread?.agentName ?? thread?.title ?? t(state.turns.loading ? 'chat.tab' : 'chat.new')}
      start={agent && <AgentAvatar agent={agent} size={32} />}
      actions={
        thread && <IconButton icon="ellipsis-horizontal" label={t('chat.options')} onPress={() => menu.open(thread)} />
      }
    >
      {thread?.fileName && <ThreadFile thread={thread} />}
      <Conversation {...state} />
      <ThreadComposer {...state} params={params} />
      {menu.subject && <ThreadMenu menu={menu} onDeleted={navigation.goBack} />}
    </Screen>
  );
}
