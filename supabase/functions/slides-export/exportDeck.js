import { storeDeckFile } from '../_shared/decks/store.js';
import { DECK_BUCKET, EXPORT_TYPES } from '../_shared/rules/deck.js';
import { layOutDeck } from '../_shared/rules/slideLayout.js';
import { readObject } from '../_shared/storage.js';

// Loaded on demand, so that an export pays only for its own format's libraries.
const WRITERS = { pptx: () => import('./pptx.js'), pdf: () => import('./pdf.js') };

/**
 * Stores a deck as a file, in place of its last export in that format, and returns its `{key}`.
 * If the file would lack characters, it returns `{unprintable: {page, characters}}` instead.
 */
export async function exportDeck(deck, format) {
  const { write } = await WRITERS[format]();
  const layouts = layOutDeck(deck);
  const { bytes, unprintable } = await write(layouts, {
    title: layouts[0].texts.title?.paragraphs[0] ?? '',
    // Read as each is drawn: fetching all at once holds several copies of every picture.
    readPicture: ({ key }) => readObject(DECK_BUCKET, key),
  });
  if (unprintable) return { unprintable };
  return { key: await storeDeckFile(deck, `slides.${format}`, { bytes, type: EXPORT_TYPES[format] }) };
}
