import { SONG_FORMATS } from '#rules/song';
import { callFunction, streamFunction } from '@/shared/lib/functions';
import { settings } from '@/shared/lib/settings';
import { dataOf, supabase } from '@/shared/lib/supabase';

const toSharedSong = ({ title, style, lyrics, duration_sec }) => ({ title, style, lyrics, seconds: duration_sec });

const toSong = (row) => ({
  ...toSharedSong(row),
  id: row.id,
  status: row.status,
  error: row.error,
  progress: row.progress,
  stage: row.stage,
  shareToken: row.share_token,
  keys: Object.fromEntries(Object.entries(SONG_FORMATS).map(([extension, { column }]) => [extension, row[column]])),
});

export const findSongs = async (ids) => (await dataOf(supabase.from('songs').select().in('id', ids))).map(toSong);

/** The song behind a link. For a member it has an `audioUrl`, which soon expires. */
export async function openSongLink(token) {
  const { audio_path, ...row } = await callFunction('song-link', { token });
  return { ...toSharedSong(row), audioUrl: audio_path && settings.supabaseUrl + audio_path };
}

/** Turns a song's link on or off, and resolves to its token. */
export const setSongLink = async (song, shared) =>
  (await dataOf(supabase.rpc('set_song_link', { song, shared }).single())).share_token;

/** Starts a new `song`, or without one tries an existing song again. */
export const startSong = (songId, song) => callFunction('song', { songId, song });

/** Resolves to `{lyrics}`, or with an `index` in the request to that section's `{text}`. */
export const askForLyrics = (request, onPreview) =>
  streamFunction('lyrics', request, (event, { text }) => onPreview(text));
