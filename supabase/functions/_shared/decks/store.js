import { backend, dataOf } from '../backend.js';
import { DECK_BUCKET } from '../rules/deck.js';
import { Failure } from '../rules/failure.js';
import { objectKey } from '../rules/storage.js';
import { putObject } from '../storage.js';

/** A member's own deck, or `not_found`. */
export async function ownDeck(member, id) {
  const [row] = await dataOf(backend.from('decks').select().match({ id, user_id: member }));
  if (!row) throw new Failure('not_found');
  const { status, slides, pictures, template_id: templateId } = row;
  return { id, member, status, slides, pictures, templateId };
}

/** Stores one of a deck's files, and returns its key. */
export async function storeDeckFile(deck, name, content) {
  const key = objectKey(deck.member, deck.id, name);
  await putObject(DECK_BUCKET, key, content);
  return key;
}

async function stored(deck, { bytes, ...picture }) {
  return { ...picture, key: await storeDeckFile(deck, `${crypto.randomUUID()}.jpg`, { bytes, type: 'image/jpeg' }) };
}

/** Puts a picture, or null for none, on a slide. Without `replace`, whatever the member chose meanwhile stays. */
export async function placePicture(deck, slideId, picture, { replace = false } = {}) {
  const request = { deckId: deck.id, pictures: { [slideId]: picture && (await stored(deck, picture)) }, replace };
  const unused = await dataOf(backend.rpc('place_deck_pictures', { request }));
  if (unused.length > 0) await dataOf(backend.storage.from(DECK_BUCKET).remove(unused.map(({ key }) => key)));
}
