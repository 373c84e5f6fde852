import * as z from 'zod';
import { spendAllowance } from '../_shared/backend.js';
import { drawPicture, findPicture } from '../_shared/decks/pictures.js';
import { ownDeck, placePicture } from '../_shared/decks/store.js';
import { serve } from '../_shared/http.js';
import { deckText } from '../_shared/rules/deck.js';
import { Failure } from '../_shared/rules/failure.js';

const slide = z.object({ deckId: z.guid(), slideId: z.guid() });

const schema = z.discriminatedUnion('way', [
  slide.extend({ way: z.enum(['search', 'generate']), scene: deckText.scene }),
  slide.extend({ way: z.literal('remove') }),
]);

const WAYS = {
  // Searching again for the same words moves on through their results.
  search: (scene, shown) => findPicture({ scene, after: shown, taken: new Set([shown]) }),
  generate: (scene) => drawPicture({ scene }),
  remove: () => null,
};

serve({ schema }, async ({ member, body: { deckId, slideId, way, scene } }) => {
  const deck = await ownDeck(member, deckId);
  if (!deck.slides.some(({ id }) => id === slideId)) throw new Failure('not_found');
  if (way !== 'remove') await spendAllowance(member);
  const picture = await WAYS[way](scene, deck.pictures[slideId]?.source?.address);
  await placePicture(deck, slideId, picture, { replace: true });
});
