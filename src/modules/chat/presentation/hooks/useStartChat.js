import { useNavigation } from '@react-navigation/native';
import { useMembersOnly } from '@/shared/hooks/useMember';
import { newId } from '@/shared/lib/ids';
import { ROUTES } from '@/shared/lib/routes';
import { useAsk } from './useAsk';

/** Returns `startChat(agent, text?)`, which opens a new thread with an agent's card and asks `text` in it. */
export function useStartChat() {
  const navigation = useNavigation();
  const { ask } = useAsk();
  return useMembersOnly()(({ id: agentId, token }, text) => {
    const threadId = text && newId();
    if (text) ask({ threadId, agentId, shareToken: token, question: { id: newId(), text, searchMode: 'off' } });
    navigation.push(ROUTES.thread, { agentId, ...(token && { token }), ...(threadId && { threadId }) });
  });
}
