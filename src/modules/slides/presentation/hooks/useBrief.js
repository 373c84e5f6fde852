import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAction } from '@/shared/hooks/useAction';
import { useMembersOnly } from '@/shared/hooks/useMember';
import { useDeviceStore, useStored } from '@/shared/hooks/useStored';
import { newId } from '@/shared/lib/ids';
import { refresh } from '@/shared/lib/queryClient';
import { ROUTES } from '@/shared/lib/routes';
import { briefProblems, EMPTY_BRIEF, toOutlineRequest } from '../../domain/brief';
import { writeOutline } from '../../infrastructure/deckRepository';

const STORED_AS = 'deckBrief';

/** The first two steps, kept on the device until their outline has been written. */
export function useBrief() {
  const navigation = useNavigation();
  const membersOnly = useMembersOnly();
  const store = useDeviceStore();
  const [brief] = useStored(STORED_AS, EMPTY_BRIEF);
  const [progress, setProgress] = useState(0);
  const update = (fields) => store.update(STORED_AS, (kept) => ({ ...EMPTY_BRIEF, ...kept, ...fields }));

  const writing = useAction(
    async (sent) => {
      setProgress(0);
      await writeOutline(toOutlineRequest(sent), setProgress);
      store.update(STORED_AS, (kept) => (kept?.deckId === sent.deckId ? undefined : kept));
      refresh('library');
    },
    (nothing, { deckId }) => navigation.replace(ROUTES.deck, { deckId }),
  );

  return {
    brief,
    problems: briefProblems(brief),
    // A changed brief is another deck, whereas a retry finds the one that an earlier attempt made.
    change: (fields) => update({ ...fields, deckId: newId() }),
    goTo: (step) => update({ step }),
    writing: { ...writing, progress, run: membersOnly(() => writing.run(brief)) },
  };
}
