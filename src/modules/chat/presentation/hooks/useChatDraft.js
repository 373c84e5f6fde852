import { useTranslation } from 'react-i18next';
import { useDeviceStore, useStored } from '@/shared/hooks/useStored';
import { starterNamed } from '../../domain/starters';

/** Where a thread's draft is kept. The text is apart from the rest, so that typing does not write a photo out again. */
export function draftNames({ threadId, agentId, fileId, starter }) {
  const owner = threadId ?? `new:${agentId ?? fileId ?? starter ?? ''}`;
  return { text: `chat-draft:${owner}`, extras: `chat-extras:${owner}` };
}

/** A thread's next message, as this device keeps it: its `text`, `searchMode`, and any `photo` or `fileId`. */
export function useChatDraft(params) {
  const { t } = useTranslation();
  const store = useDeviceStore();
  const names = draftNames(params);
  const starter = starterNamed(params.starter);
  const [text, setText] = useStored(names.text, starter ? t(`chat.starters.${starter.id}.text`) : '');
  const [chosen] = useStored(names.extras);
  const initial = { searchMode: starter?.searchMode ?? 'off', fileId: params.fileId };

  return {
    text,
    ...initial,
    ...chosen,
    type: (typed) => setText(typed || (starter ? '' : undefined)),
    choose: (change) => store.update(names.extras, (extras) => ({ ...extras, ...change })),

    /** Takes out what the server now has. The search mode, and whatever was added meanwhile, go on in the thread. */
    clear({ threadId, fileId: sentFile, question }) {
      const typed = store.read(names.text);
      const { searchMode, photo, fileId } = { ...initial, ...store.read(names.extras) };
      const rest = {
        ...(searchMode !== 'off' && { searchMode }),
        ...(photo && photo.id !== question.photo?.id && { photo }),
        ...(fileId && fileId !== sentFile && { fileId }),
      };
      const next = draftNames({ threadId });
      Object.values(names).forEach((name) => store.write(name, undefined));
      if (typed?.trim() && typed !== question.text) store.write(next.text, typed);
      if (Object.keys(rest).length > 0) store.write(next.extras, rest);
    },

    /** Puts back words that did not reach the server, if they have been typed over. */
    restore: (words) =>
      store.update(names.text, (typed = '') =>
        typed.includes(words) ? typed : [words, typed].filter(Boolean).join('\n\n'),
      ),
  };
}
