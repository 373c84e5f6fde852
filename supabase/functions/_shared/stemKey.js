import { objectKey } from './rules/storage.js';

/** Stems lie in their song's folder, so that they go with it, and each purchase has its own for a refund to remove. */
export const stemKey = ({ id, user_id, song_id }, stem) => objectKey(user_id, song_id, `${id}-${stem}.mp3`);
