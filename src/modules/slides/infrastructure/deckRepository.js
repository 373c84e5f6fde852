import { DECK_BUCKET } from '#rules/deck';
import { Failure } from '#rules/failure';
import { callFunction, streamFunction } from '@/shared/lib/functions';
import { signedUrl } from '@/shared/lib/storage';
import { dataOf, supabase } from '@/shared/lib/supabase';

const COLUMNS = 'id, title, occasion, templateId:template_id, slides, pictures, revision, status, error, progress';

const table = () => supabase.from('decks');

/** Null if the deck is gone. */
export const findDeck = async (id) => (await dataOf(table().select(COLUMNS).eq('id', id)))[0] ?? null;

export const writeOutline = (brief, onProgress) =>
  streamFunction('slides', { ...brief, action: 'outline' }, (event, { progress }) => onProgress(progress));

export const saveOutline = (id, slides) => dataOf(table().update({ slides }).eq('id', id));

export const renderDeck = (deckId, templateId) => callFunction('slides', { action: 'render', deckId, templateId });

/** `change` is `{slideId, way, scene}`, and its way is search, generate or remove. */
export const changePicture = (deckId, change) => callFunction('slides-picture', { ...change, deckId });

export const deckFileUrl = (key) => signedUrl(DECK_BUCKET, key);

/** The URL of a fresh export. The cause of the failure `unprintable` is `{page, characters}`. */
export async function exportUrl(deckId, format) {
  const { key, unprintable } = await callFunction('slides-export', { deckId, format });
  if (unprintable) throw new Failure('unprintable', unprintable);
  return deckFileUrl(key);
}
