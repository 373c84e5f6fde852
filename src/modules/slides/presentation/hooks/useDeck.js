import { useQuery } from '@tanstack/react-query';
import { useAction } from '@/shared/hooks/useAction';
import { useStored } from '@/shared/hooks/useStored';
import { workPrefix } from '@/shared/lib/downloads';
import { polledWhile } from '@/shared/lib/jobs';
import { KEPT_OFFLINE, queryClient, refresh } from '@/shared/lib/queryClient';
import { stepOf } from '../../domain/steps';
import { findDeck } from '../../infrastructure/deckRepository';

const deckKey = (deckId) => ['decks', deckId];

/** Like `useState`, for unfinished work on a deck. It is kept on the device, and removed with the deck. */
export const useDeckDraft = (deckId, name, initial) => useStored(workPrefix(deckId) + name, initial);

/** A deck's query, and the step that it was left at. `goTo(undefined)` lets the deck's status decide again. */
export function useDeck(deckId) {
  const [chosenStep, goTo] = useDeckDraft(deckId, 'step');
  const query = useQuery({
    queryKey: deckKey(deckId),
    queryFn: () => findDeck(deckId),
    meta: KEPT_OFFLINE,
    ...polledWhile(({ status }) => status === 'rendering'),
  });
  return { query, step: query.data && (chosenStep ?? stepOf(query.data)), goTo };
}

/** The action `change(deckId, input)`, which ends once the changed deck is on screen. */
export const useDeckChange = (deckId, change, onDone) =>
  useAction(async (input) => {
    await change(deckId, input);
    refresh('library');
    await queryClient.invalidateQueries({ queryKey: deckKey(deckId) }, { throwOnError: true });
  }, onDone);
