// Files on a phone. A `place` is the path, as a list of names, of a file that the app keeps.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const fileAt = (place) => new File(Paths.document, 'downloads', ...place);

/** A file that the person picks, as `{name, size, uri, read(start?, end?)}`, or null. Only what is read is loaded. */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const [{ name, uri }] = assets;
  const file = new File(uri);

  async function read(start = 0, end = file.size) {
    const handle = file.open();
    try {
      handle.offset = start;
      return handle.readBytes(Math.min(end, file.size) - start);
    } finally {
      handle.close();
    }
  }

  return { name, size: file.size, uri, read };
}

export async function keepFile(place, url) {
  const file = fileAt(place);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await File.downloadFileAsync(url, file, { idempotent: true });
}

/** Keeps a file whose bytes each of `pieces` fetches in turn, with only one piece in memory at a time. */
export async function keepPieces(place, pieces) {
  const file = fileAt(place);
  file.create({ intermediates: true, overwrite: true });
  for (const fetchPiece of pieces) file.write(await fetchPiece(), { append: true });
}

/** A URI that a player can open, or undefined if the file is not there. */
export const keptUri = async (place) => (fileAt(place).exists ? fileAt(place).uri : undefined);

/** Removes every kept file whose place begins with these names. */
export async function dropFiles(start) {
  const folder = new Directory(Paths.document, 'downloads', ...start);
  if (folder.exists) folder.delete();
}

/** Copies a kept file to a folder that the person chooses. False if they choose none. */
export async function exportFile(place, type) {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (!/CANCELLED/.test(error.code)) throw error;
  });
  folder?.createFile(place.at(-1), type).write(await fileAt(place).bytes());
  return Boolean(folder);
}

export const shareFile = (place, type) => shareAsync(fileAt(place).uri, { mimeType: type });
