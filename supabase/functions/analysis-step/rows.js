import { backend, dataOf } from '../_shared/backend.js';

export const findFile = (id) => dataOf(backend.from('file_assets').select().eq('id', id).single());

export const changeFile = (file, fields) => dataOf(backend.from('file_assets').update(fields).eq('id', file.id));

export const saveAnalysis = (file, { intro, mindmap, keyPoints }) =>
  dataOf(backend.from('file_analyses').upsert({ file_id: file.id, intro, mindmap, key_points: keyPoints }));

/** Stores passages from the number `first` on, and returns the number after them. */
export async function putPassages(file, passages, { level = 0, first }) {
  const numbered = passages.map((passage, index) => ({ ...passage, n: first + index }));
  await dataOf(backend.rpc('put_passages', { request: { file: file.id, level, passages: numbered } }));
  return first + passages.length;
}

export const listPassages = (file, { level, first, end }) =>
  dataOf(
    backend
      .from('file_passages')
      .select('text')
      .match({ file_id: file.id, level })
      .gte('n', first)
      .lt('n', end)
      .order('n'),
  );
