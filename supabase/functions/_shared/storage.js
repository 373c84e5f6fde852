import { backend, dataOf } from './backend.js';
import { objectKey, SIGNED_URL_SECONDS } from './rules/storage.js';
import { setting } from './settings.js';

/** Stores bytes in a member's folder of a bucket, and returns the new object's `{id, key}`. */
export async function storeObject(bucket, member, { bytes, type }) {
  const id = crypto.randomUUID();
  const key = objectKey(member, id);
  await dataOf(backend.storage.from(bucket).upload(key, new Blob([bytes], { type })));
  return { id, key };
}

/**
 * A signed URL without the backend's address, for the app to put its own in front:
 * inside a self-hosted stack, a function knows the backend by a name that no phone can reach.
 */
export async function signedPath(bucket, key) {
  const { signedUrl } = await dataOf(backend.storage.from(bucket).createSignedUrl(key, SIGNED_URL_SECONDS));
  return signedUrl.replace(setting('SUPABASE_URL'), '');
}
