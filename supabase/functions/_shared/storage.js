import { backend, dataOf } from './backend.js';
import { objectKey, SIGNED_URL_SECONDS } from './rules/storage.js';
import { setting } from './settings.js';

/** Stores bytes under a key, in place of any that are there. */
export const putObject = (bucket, key, { bytes, type }) =>
  dataOf(backend.storage.from(bucket).upload(key, bytes, { contentType: type, upsert: true }));

// The SDK's default return type, a Blob, copies the bytes twice more than a stream.
export const streamObject = (bucket, key) => dataOf(backend.storage.from(bucket).download(key).asStream());

export async function readObject(bucket, key) {
  const stream = await streamObject(bucket, key);
  return new Uint8Array(await new Response(stream).arrayBuffer());
}

/** Reads up to `byteLength` bytes of an object into a single buffer, with no allocation for intermediate chunks. */
export async function readObjectOfLength(bucket, key, byteLength) {
  const stream = await streamObject(bucket, key);
  const reader = stream.getReader({ mode: 'byob' });
  const { value: bytes } = await reader.read(new Uint8Array(byteLength), { min: byteLength });
  await reader.cancel();
  return bytes;
}

/** Stores bytes under a new id in a member's folder, and returns that `{id, key}`. */
export async function storeObject(bucket, member, content) {
  const id = crypto.randomUUID();
  const key = objectKey(member, id);
  await putObject(bucket, key, content);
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

/** Removes one batch of a member's objects that no row needs, and returns how many that was. */
export async function removeUnusedObjects(member) {
  const unused = await dataOf(backend.rpc('unused_objects', { member }));
  for (const [bucket, objects] of Map.groupBy(unused, (object) => object.bucket)) {
    await dataOf(backend.storage.from(bucket).remove(objects.map(({ key }) => key)));
  }
  return unused.length;
}
