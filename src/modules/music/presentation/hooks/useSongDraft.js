import { useDeviceStore, useStored } from '@/shared/hooks/useStored';
import { newId } from '@/shared/lib/ids';
import { BLANK_DRAFT } from '../../domain/draft';

const DRAFT = 'music:draft';

/** The draft, and `change(edit)` for the edits in domain/draft.js. Each gives it a new `id`: that of its song. */
export function useSongDraft() {
  const store = useDeviceStore();
  const [draft] = useStored(DRAFT, BLANK_DRAFT);
  return {
    draft,
    change: (edit) => store.update(DRAFT, (latest = BLANK_DRAFT) => ({ ...latest, ...edit(latest), id: newId() })),
    /** Clears the draft that became a song, unless more was typed meanwhile. */
    clear: (id) => store.update(DRAFT, (latest) => (latest?.id === id ? undefined : latest)),
  };
}
