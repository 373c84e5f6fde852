import { useNavigation } from '@react-navigation/native';
import { useMembersOnly } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/hooks/useOnline';
import { newId } from '@/shared/lib/ids';
import { useAsk } from './useAsk';
import { useAttachments } from './useAttachments';
import { useChatDraft } from './useChatDraft';

/** A thread's draft and its sending. The draft stays on the device until the server has it. */
export function useThreadComposer({ params, threadId, live, blocked }) {
  const navigation = useNavigation();
  const online = useOnline();
  const membersOnly = useMembersOnly();
  const { ask } = useAsk();
  const draft = useChatDraft(params);
  const attachments = useAttachments(draft);
  const { question: unconfirmed, status, error } = live && !live.question.turn ? live : {};
  const sending = status === 'streaming' ? unconfirmed : undefined;

  async function send(text) {
    const { searchMode, photo, fileId } = draft;
    // The same id again, in case the server got the question and only its reply was lost.
    const isRepeat = unconfirmed?.text === text && unconfirmed?.photo?.id === photo?.id;
    const question = { id: isRepeat ? unconfirmed?.id : newId(), text, searchMode, photo };
    const request = { threadId, agentId: params.agentId, shareToken: params.token, fileId, question };
    let accepted = false;
    attachments.failed?.reset();
    await ask(request, () => {
      accepted = true;
      draft.clear(request);
      if (!params.threadId && navigation.isFocused()) {
        navigation.setParams({ threadId, starter: undefined, fileId: undefined });
      }
    });
    if (!accepted) draft.restore(text);
  }

  return {
    ...draft,
    text: draft.text === sending?.text ? '' : draft.text,
    photo: draft.photo?.id === sending?.photo?.id ? undefined : draft.photo,
    attachments,
    send: membersOnly(send),
    disabled: blocked || !online || !attachments.ready,
    error,
    retry: () => send(draft.text.trim() ? draft.text : unconfirmed?.text),
  };
}
