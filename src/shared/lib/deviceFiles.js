// Files on a phone. A `place` is the path, as a list of names, of a file that the app keeps.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { unusedName } from './fileName';
import { newId } from './ids';

const fileAt = (place) => new File(Paths.document, 'downloads', ...place);

/** A file that the person picks, as `{name, size, uri, read(start?, end?)}`, or null. Only what is read is loaded. */
export async function pickFile() {
  // Android's picker would make its copy on the main thread, and a long video would freeze the app.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets) return null;
  const [{ name, uri }] = assets;
  const picked = new File(uri);
  const size = assets[0].size ?? picked.size;
  const file = new File(Paths.cache, newId() + (/\.\w+$/.exec(name)?.[0] ?? ''));
  const copy = () => picked.copy(file, { overwrite: true });
  let copied;

  async function read(start = 0, end = size) {
    // The copy waits for the first read, so that a file over a limit is refused at once. A failed one is made again.
    copied = copied?.catch(copy) ?? copy();
    await copied;
    const handle = file.open();
    try {
      handle.offset = start;
      return handle.readBytes(Math.max(0, Math.min(end, size) - start));
    } finally {
      handle.close();
    }
  }

  return { name, size, uri: file.uri, read };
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
  if (!folder) return false;
  const bytes = await fileAt(place).bytes();
  // iOS refuses a name that the folder already has. Android numbers the new file by itself.
  const name = unusedName(place.at(-1), (wanted) => Platform.OS === 'ios' && new File(folder, wanted).exists);
  folder.createFile(name, type).write(bytes);
  return true;
}

export const shareFile = (place, type) => shareAsync(fileAt(place).uri, { mimeType: type });
