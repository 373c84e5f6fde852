// A download is `{workId, slot, title, extension, type, locate}`: one file of something in the Library.
// `slot` names its content for good, so content that changes needs a new one. `locate()` resolves to its URL.
// One that is stored in parts has `pieces` instead: a function for each part, which resolves to its bytes.
import { Failure } from '#rules/failure';
import { dropFiles, exportFile, keepFile, keepPieces, keptUri, shareFile } from './deviceFiles';
import { deviceStore } from './deviceStore';
import { fileName } from './fileName';

/** Whatever is stored for one item under this prefix is removed with it. */
export const workPrefix = (workId) => `work:${workId}:`;
export const downloadPrefix = (workId) => `${workPrefix(workId)}download:`;

const failingAs = (code) => (error) => {
  throw error instanceof Failure ? error : new Failure(code, error);
};

// Two fetches into one file would each cut the other short, so the second waits for the first.
const arriving = new Map();

/** One account's downloads. Each is fetched once, and works offline from then on. */
export function downloadsOf(account) {
  const store = deviceStore(account);
  const entryOf = ({ workId, slot }) => downloadPrefix(workId) + slot;

  async function fetchOnce(download) {
    const { workId, slot, title, extension, type, locate, pieces } = download;
    const kept = store.read(entryOf(download));
    if (kept && (await keptUri(kept.place))) return kept.place;
    const place = [account, workId, slot, fileName(title, extension)];
    const keeping = pieces ? keepPieces(place, pieces, type) : keepFile(place, await locate(), type);
    await keeping.catch(failingAs('download_failed'));
    await store.write(entryOf(download), { slot, type, place });
    return place;
  }

  function keep(download) {
    const key = store.keyOf(entryOf(download));
    const place = arriving.get(key) ?? fetchOnce(download).finally(() => arriving.delete(key));
    arriving.set(key, place);
    return place;
  }

  return {
    /** A local URI that a player can open. */
    open: (download) => keep(download).then(keptUri),
    save: (download) =>
      keep(download)
        .then((place) => exportFile(place, download.type))
        .catch(failingAs('save_failed')),
    share: (download) =>
      keep(download)
        .then((place) => shareFile(place, download.type))
        .catch(failingAs('save_failed')),

    /** Removes one of an item's downloads, or without `slot` all that the device holds of the item. */
    async forget(workId, slot) {
      await dropFiles([account, workId, slot].filter(Boolean));
      for (const name of slot ? [entryOf({ workId, slot })] : store.names(workPrefix(workId)))
        await store.write(name, undefined);
    },
  };
}
