// What the result screen reads of an analysed file: its text, its subtitles and the recording itself.
import { Failure } from '#rules/failure';
import { FILES_BUCKET } from '#rules/files';
import { objectKey } from '#rules/storage';
import { downloadsOf } from '@/shared/lib/downloads';
import { signedUrl } from '@/shared/lib/storage';
import { dataOf, supabase } from '@/shared/lib/supabase';

export const PASSAGES_PER_PAGE = 100;

const TYPES = { mp3: 'audio/mpeg', wav: 'audio/wav', m4a: 'audio/mp4', mp4: 'video/mp4', mov: 'video/quicktime' };

export const listPassages = (fileId, skip) =>
  dataOf(
    supabase
      .from('file_passages')
      .select('id:n, text, subtitles')
      .match({ file_id: fileId, level: 0 })
      .gte('n', skip)
      .order('n')
      .limit(PASSAGES_PER_PAGE),
  );

/** The local URI of a recording, whose parts are downloaded and joined the first time. */
export function openRecording(member, { id, name, format, parts }, onProgress) {
  const pieces = Array.from({ length: parts }, (unused, part) => async () => {
    onProgress(part / parts);
    const response = await fetch(await signedUrl(FILES_BUCKET, objectKey(member, id, part)));
    if (!response.ok) throw new Failure('download_failed');
    return new Uint8Array(await response.arrayBuffer());
  });
  const title = name.replace(/\.\w+$/, '');
  return downloadsOf(member).open({
    workId: id,
    slot: 'recording',
    title,
    extension: format,
    type: TYPES[format],
    pieces,
  });
}
