// deviceFiles.js for a browser, which keeps files in IndexedDB.
import { getDocumentAsync } from 'expo-document-picker';
import { createStore, del, get, set } from 'idb-keyval';

const shelf = createStore('castlark', 'downloads');

export async function pickFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets) return null;
  const [{ file, uri }] = assets;
  return {
    name: file.name,
    size: file.size,
    uri,
    read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
  };
}

export async function keepFile(place, url, type) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The download answered ${response.status}`);
  await set(place, new File([await response.blob()], place.at(-1), { type }), shelf);
}

export async function keepPieces(place, pieces, type) {
  const blobs = [];
  for (const fetchPiece of pieces) blobs.push(new Blob([await fetchPiece()]));
  await set(place, new File(blobs, place.at(-1), { type }), shelf);
}

export async function keptUri(place) {
  const file = await get(place, shelf);
  return file && URL.createObjectURL(file);
}

// Among keys, a list sorts after every name.
export const dropFiles = (start) => del(IDBKeyRange.bound(start, [...start, []]), shelf);

export async function exportFile(place) {
  Object.assign(document.createElement('a'), { href: await keptUri(place), download: place.at(-1) }).click();
  return true;
}

/** A browser that cannot share this file saves it instead. */
export async function shareFile(place) {
  const files = [await get(place, shelf)];
  if (!navigator.canShare?.({ files })) return exportFile(place);
  return navigator.share({ files }).catch((error) => error.name === 'AbortError' || exportFile(place));
}
