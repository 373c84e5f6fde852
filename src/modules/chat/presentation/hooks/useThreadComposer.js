import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMembersOnly } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/hooks/useOnline';
import { useDeviceStore, useStored } from '@/shared/hooks/useStored';
import { newId } from '@/shared/lib/ids';
import { useAsk } from './useAsk';

const draftName = ({ threadId, agentId, starter }) => `chat-draft:${threadId ?? `new:${agentId ?? starter ?? ''}`}`;

/** A thread's draft and its sending. The text stays on the device until the server has it. */
export function useThreadComposer({ params, threadId, live, blocked }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useDeviceStore();
  const online = useOnline();
  const membersOnly = useMembersOnly();
  const { ask } = useAsk();
  const name = draftName(params);
  const [draft, setDraft] = useStored(name, params.starter ? t(`chat.starters.${params.starter}.text`, '') : '');
  const unconfirmed = live && !live.number ? live : undefined;

  async function send(text) {
    // The same id again, in case the server got the question and only its reply was lost.
    const messageId = unconfirmed?.request.text === text ? unconfirmed.request.messageId : newId();
    let accepted = false;
    await ask({
      request: { threadId, messageId, text, agentId: params.agentId, shareToken: params.token },
      onAccepted() {
        accepted = true;
        const typed = store.read(name);
        store.write(name, undefined);
        if (typed && typed !== text) store.write(draftName({ threadId }), typed);
        if (!params.threadId && navigation.isFocused()) navigation.setParams({ threadId, starter: undefined });
      },
    });
    if (!accepted)
      store.update(name, (typed = '') => (typed.includes(text) ? typed : [text, typed].filter(Boolean).join('\n\n')));
  }

  return {
    text: unconfirmed?.status === 'streaming' && draft === unconfirmed.request.text ? '' : draft,
    type: (text) => setDraft(text || (params.starter ? '' : undefined)),
    send: membersOnly(send),
    disabled: blocked || !online,
    error: unconfirmed?.error,
    retry: () => send(draft.trim() ? draft : unconfirmed.request.text),
  };
}
