import { backend, dataOf } from './backend.js';
import { Failure } from './rules/failure.js';
import { searchTerms } from './searchTerms.js';

const CONTEXT_CHARS = 6000;

/**
 * What the model is given to answer a question about a member's file: `{name, intro, keyPoints, passages}`.
 * The passages are those that match the question, in the file's order, or all of a short file.
 */
export async function fileContext(member, fileId, question) {
  const [file] = await dataOf(
    backend
      .from('file_assets')
      .select('name, status, analysis:file_analyses(intro, keyPoints:key_points)')
      .match({ id: fileId, user_id: member }),
  );
  if (!file) throw new Failure('not_found');
  if (file.status !== 'ready') throw new Failure('file_not_ready');
  const passages = await dataOf(
    backend.rpc('match_passages', { file: fileId, terms: searchTerms(question), budget: CONTEXT_CHARS }),
  );
  return { name: file.name, ...file.analysis, passages };
}
