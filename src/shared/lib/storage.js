import { toByteArray } from 'base64-js';
import { SIGNED_URL_SECONDS } from '#rules/storage';
import { callFunction } from './functions';
import { dataOf, ignoreDuplicate, supabase } from './supabase';

export async function signedUrl(bucket, key) {
  return (await dataOf(supabase.storage.from(bucket).createSignedUrl(key, SIGNED_URL_SECONDS))).signedUrl;
}

/** Query options under which a signed URL is replaced well before it expires. */
export const WHILE_SIGNED = { staleTime: SIGNED_URL_SECONDS * 400, gcTime: SIGNED_URL_SECONDS * 400 };

/** Stores a picture from `shrinkPicture`. Its key names it for good, so a second upload changes nothing. */
export async function uploadPicture(bucket, key, dataUri) {
  const { buffer } = toByteArray(dataUri.slice(dataUri.indexOf(',') + 1));
  await dataOf(supabase.storage.from(bucket).upload(key, buffer, { contentType: 'image/jpeg' })).catch(ignoreDuplicate);
}

/** Removes the member's stored files that nothing shows any more. What a failed call leaves, the next one takes. */
export const tidyStorage = () => callFunction('tidy').catch(() => {});
