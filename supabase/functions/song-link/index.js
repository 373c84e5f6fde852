import * as z from 'zod';
import { backend, dataOf } from '../_shared/backend.js';
import { serve } from '../_shared/http.js';
import { Failure } from '../_shared/rules/failure.js';
import { signedPath } from '../_shared/storage.js';

const TOKEN = /^[0-9a-f]{32}$/;

const songsWith = (token) =>
  dataOf(backend.from('songs').select('title, style, lyrics, duration_sec, audio_key').eq('share_token', token));

// Anyone with the link may read the song. Only a member may hear it.
serve({ schema: z.object({ token: z.string() }), guests: true }, async ({ member, body: { token } }) => {
  const [song] = TOKEN.test(token) ? await songsWith(token) : [];
  if (!song) throw new Failure('not_found');
  const { audio_key, ...shown } = song;
  return { ...shown, audio_path: member && (await signedPath('songs', audio_key)) };
});
