import { useTranslation } from 'react-i18next';
import {
  AgentAvatar,
  Composer,
  ErrorNotice,
  Footer,
  Notice,
  QueryState,
  Screen,
  ScrollBody,
  SignInPrompt,
} from '@/shared/ui';
import { ThreadOpening } from '../components/ThreadOpening';
import { TurnList } from '../components/TurnList';
import { useThread } from '../hooks/useThread';

const NEW_THREAD = {};

function Conversation({ needsSignIn, loading, turns, rows, agent, composer, liveKey, askAgain }) {
  if (needsSignIn) return <SignInPrompt />;
  if (loading) {
    return (
      <ScrollBody>
        <QueryState query={turns} />
      </ScrollBody>
    );
  }
  if (rows.length === 0) return <ThreadOpening agent={agent} composer={composer} />;
  return <TurnList rows={rows} turns={turns} opener={agent?.opener} liveKey={liveKey} onRetry={askAgain} />;
}

export function ThreadScreen({ route }) {
  const { t } = useTranslation();
  const state = useThread(route.params ?? NEW_THREAD);
  const { thread, agent, agentRemoved, composer } = state;
  return (
    <Screen
      title={agent?.name ?? thread?.agentName ?? thread?.title ?? t('chat.new')}
      start={agent && <AgentAvatar agent={agent} size={32} />}
    >
      <Conversation {...state} />
      <Footer hairline={false}>
        {agentRemoved ? (
          <Notice accent="amber" icon="person-remove-outline" text={t('chat.agentRemovedText')} />
        ) : (
          <ErrorNotice error={composer.error} onRetry={composer.retry} />
        )}
        <Composer
          value={composer.text}
          onChangeText={composer.type}
          onSend={composer.send}
          disabled={composer.disabled}
          autoFocus={!route.params?.threadId}
          placeholder={t('chat.placeholder', { name: agent?.name ?? t('shell.name') })}
        />
      </Footer>
    </Screen>
  );
}
