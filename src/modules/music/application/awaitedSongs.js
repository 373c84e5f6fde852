/** The name under which a device keeps the ids of the songs that it began and has not yet announced. */
export const AWAITED = 'music:awaited';

export const awaitSong = (store, songId) => store.update(AWAITED, (ids = []) => [...new Set([...ids, songId])]);

/** Announces, once, each awaited song that has ended. Resolves to the number still awaited. */
export async function checkAwaitedSongs({ store, findSongs, announce }) {
  const awaited = () => store.read(AWAITED) ?? [];
  const asked = awaited();
  const songs = asked.length > 0 ? await findSongs(asked) : [];
  for (const id of asked) {
    const song = songs.find((each) => each.id === id);
    // The app and its background task can both be here at once.
    if (song?.status === 'generating' || !awaited().includes(id)) continue;
    await store.update(AWAITED, (ids) => ids.filter((each) => each !== id));
    if (song) await announce(song);
  }
  return awaited().length;
}
