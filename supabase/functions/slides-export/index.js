import * as z from 'zod';
import { spendAllowance } from '../_shared/backend.js';
import { ownDeck } from '../_shared/decks/store.js';
import { serve } from '../_shared/http.js';
import { EXPORT_TYPES } from '../_shared/rules/deck.js';
import { Failure } from '../_shared/rules/failure.js';
import { exportDeck } from './exportDeck.js';

const schema = z.object({ deckId: z.guid(), format: z.enum(Object.keys(EXPORT_TYPES)) });

serve({ schema }, async ({ member, body }) => {
  const deck = await ownDeck(member, body.deckId);
  if (deck.status !== 'ready') throw new Failure('deck_not_ready');
  await spendAllowance(member);
  return exportDeck(deck, body.format);
});
