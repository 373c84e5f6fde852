import { useMembersOnly } from '@/shared/hooks/useMember';
import { newId } from '@/shared/lib/ids';
import { useKeyed } from '@/shared/lib/keyedState';
import { askGuide } from '../../application/askGuide';
import { streamGuide } from '../../infrastructure/builderFunctions';
import { guidePreviews } from '../../infrastructure/draftStore';
import { useDraft, useDraftPart } from './useDraft';

export const useGuidePreview = () => useKeyed(guidePreviews, useDraft().key);

/** The model's side of the guide. `last` is the conversation's latest entry. */
export function useGuide() {
  const draft = useDraft();
  const membersOnly = useMembersOnly();
  const busy = useKeyed(guidePreviews, draft.key, Boolean);
  const last = useDraftPart(({ talk }) => talk.at(-1));

  function answerAfter(change) {
    if (guidePreviews.read(draft.key)) return;
    draft.update(change);
    askGuide({ draft, stream: streamGuide, show: (preview) => guidePreviews.write(draft.key, preview) });
  }

  return {
    busy,
    last,
    // A message with no failure and no request in flight was cut off by the app closing.
    error: !busy && last?.role === 'user' ? (last.failure ?? 'interrupted') : undefined,
    /** Sends `{text, rework?, exchange?}`, changing the draft by `also` in the same step. */
    ask: membersOnly((message, also) =>
      answerAfter(({ talk }) => ({ ...also, talk: [...talk, { ...message, role: 'user', id: newId() }] })),
    ),
    retry: () => answerAfter(() => ({})),
  };
}
