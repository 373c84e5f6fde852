import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { problemWith } from '#rules/text';
import { writingText } from '#rules/writing';
import { useOnline } from '@/shared/hooks/useOnline';
import { useStored } from '@/shared/hooks/useStored';
import { saveEdit } from '../../application/handEdits';

const PAUSE_MS = 800;

/** The unsaved hand edit. It is sent when typing pauses, when the connection returns, and on leaving. */
export function useAutosave(desk) {
  const [edit] = useStored(desk.edit.key);
  const problem = edit && problemWith(writingText, edit.text);
  const canSave = useOnline() && !problem;
  const { mutate: save, error } = useMutation({ mutationFn: saveEdit });

  useEffect(() => {
    if (!edit || !canSave) return undefined;
    const timer = setTimeout(save, PAUSE_MS, desk);
    return () => clearTimeout(timer);
  }, [canSave, desk, edit, save]);
  useEffect(() => () => save(desk), [desk, save]);

  if (!edit) return { state: 'saved' };
  return { edit, problem, error, state: canSave && !error ? 'saving' : 'kept', retry: () => save(desk) };
}
