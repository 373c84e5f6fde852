import { Failure } from '#rules/failure';
import { FILES_BUCKET, nameFrom, PART_TYPE } from '#rules/files';
import { objectKey } from '#rules/storage';
import { callFunction } from '@/shared/lib/functions';
import { dataOf, ignoreDuplicate, supabase } from '@/shared/lib/supabase';

const PART_TIMEOUT_MS = 300_000;

const FIELDS = `id, kind, format, name, url, size, parts, status, error, progress, stage,
  charCount:char_count, durationSec:duration_sec, analysis:file_analyses(intro, mindmap, keyPoints:key_points)`;

export const createFile = ({ name, ...fields }) =>
  dataOf(supabase.from('file_assets').insert({ ...fields, name: nameFrom(name) })).catch(ignoreDuplicate);

/** A file with its `analysis`, or null if it no longer exists. */
export const findFile = (id) => dataOf(supabase.from('file_assets').select(FIELDS).eq('id', id).maybeSingle());

/** Records an upload's progress, or the code of its `failure`, and returns the parts that are still missing. */
export const reportUpload = async (file, failure) =>
  (await dataOf(supabase.rpc('report_upload', { file, failure }))) ?? [];

export function uploadPart(member, fileId, part, bytes) {
  const upload = supabase.storage
    .from(FILES_BUCKET)
    .upload(objectKey(member, fileId, part), bytes, { contentType: PART_TYPE });
  // The SDK cannot abort an upload. One that arrives after all is counted by the next attempt.
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Failure('timed_out')), PART_TIMEOUT_MS);
    dataOf(upload)
      .catch(ignoreDuplicate)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const startAnalysis = (fileId) => callFunction('analysis', { fileId });
