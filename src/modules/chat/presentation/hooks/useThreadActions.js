import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { threadTitle } from '#rules/chat';
import { problemWith } from '#rules/text';
import { useAction } from '@/shared/hooks/useAction';
import { useDeviceStore } from '@/shared/hooks/useStored';
import { refresh } from '@/shared/lib/queryClient';
import { showToast } from '@/shared/lib/toast';
import { deleteThread, renameThread } from '../../infrastructure/threadRepository';
import { forgetThread } from '../../infrastructure/turnCache';
import { draftNames } from './useChatDraft';

export function useRename(thread, onDone) {
  const [title, setTitle] = useState(thread.title);
  const problem = problemWith(threadTitle, title);
  const saving = useAction(async () => {
    await renameThread(thread.id, title.trim());
    refresh('threads');
  }, onDone);
  return { title, setTitle, problem, saving, save: () => problem || saving.run() };
}

/** Returns a function that deletes a thread, with all that this device keeps of it. */
export function useDeleteThread(threadId) {
  const { t } = useTranslation();
  const store = useDeviceStore();
  return async () => {
    await deleteThread(threadId);
    Object.values(draftNames({ threadId })).forEach((name) => store.write(name, undefined));
    forgetThread(threadId);
    showToast(t('chat.deleted'));
  };
}
