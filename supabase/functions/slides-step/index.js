import { PICTURES_PER_STEP } from '../_shared/decks/jpeg.js';
import { drawPicture, findPicture } from '../_shared/decks/pictures.js';
import { ownDeck, placePicture } from '../_shared/decks/store.js';
import { report } from '../_shared/http.js';
import { serveJob } from '../_shared/jobs.js';
import { awaitingPictures, sceneOf } from '../_shared/rules/deck.js';
import { isConfigured } from '../_shared/settings.js';

// Leaves a step time to end by itself, so that slow servers cost a slide its picture and never the deck.
const STEP_MS = 120_000;

const WAYS = { search: findPicture, image: drawPicture };

/** A found picture, or else a drawn one, or else none. */
async function anyPicture(wanted) {
  for (const service of Object.keys(WAYS).filter(isConfigured)) {
    try {
      return await WAYS[service](wanted);
    } catch (error) {
      report(error);
    }
  }
}

serveJob('slides-step', async ({ id, member, cursor, signal: unwanted }) => {
  const deck = await ownDeck(member, id);
  const waiting = awaitingPictures(deck).filter((slide) => !cursor.tried.includes(slide.id));
  const batch = waiting.slice(0, PICTURES_PER_STEP);
  const taken = new Set(Object.values(deck.pictures).map((picture) => picture?.source?.address));
  const signal = AbortSignal.any([unwanted, AbortSignal.timeout(STEP_MS)]);

  await Promise.all(
    batch.map(async (slide) => {
      const picture = await anyPicture({ scene: sceneOf(slide), taken, signal });
      if (picture) await placePicture(deck, slide.id, picture);
    }),
  );

  const left = waiting.length - batch.length;
  const tried = [...cursor.tried, ...batch.map((slide) => slide.id)];
  return { done: left === 0, cursor: { tried }, progress: 1 - left / deck.slides.length };
});
