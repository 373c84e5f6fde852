import * as z from 'zod';
import { boundedText } from './text.js';

export const DECK_BUCKET = 'decks';

export const DECK_LIMITS = {
  request: { max: 4000 },
  pages: { min: 5, max: 30 },
  audience: { max: 100 },
  title: { min: 1, max: 100 },
  bullet: { min: 1, max: 160 },
  bullets: { most: 6 },
  scene: { min: 1, max: 200 },
};

export const OCCASIONS = ['report', 'launch', 'pitch', 'lesson', 'conference', 'celebration'];

export const EXPORT_TYPES = {
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  pdf: 'application/pdf',
};

export const deckText = Object.fromEntries(
  ['request', 'audience', 'title', 'bullet', 'scene'].map((name) => [name, boundedText(DECK_LIMITS[name])]),
);

export const pageCount = z.int({ error: 'page_count' }).min(DECK_LIMITS.pages.min).max(DECK_LIMITS.pages.max);

/** What a deck is about: a request, a document, or both. */
export const deckTopic = z
  .object({ request: deckText.request, fileId: z.guid().optional() })
  .refine(({ request, fileId }) => fileId || request.trim(), { error: 'deck_topic' });

export const deckBrief = deckTopic.safeExtend({
  deckId: z.guid(),
  pages: pageCount,
  audience: deckText.audience,
  occasion: z.enum(OCCASIONS),
});

/** The slides that have yet to get a picture. One whose picture the member took away is not among them. */
export const awaitingPictures = ({ slides, pictures }) => slides.filter(({ id }) => pictures[id] === undefined);

/** The words by which a slide's picture is searched for or drawn. */
export const sceneOf = ({ scene, title }) => scene || title;
