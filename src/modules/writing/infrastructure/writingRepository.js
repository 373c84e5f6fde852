// Each call resolves to the writing as it then stands: `{title, currentVersion, text, revision, versions}`.
import { Failure } from '#rules/failure';
import { streamFunction } from '@/shared/lib/functions';
import { dataOf, supabase } from '@/shared/lib/supabase';

async function change(name, args) {
  const writing = await dataOf(supabase.rpc(name, args));
  if (!writing) throw new Failure('not_found');
  return writing;
}

export const writingRepository = (writing) => ({
  /** Null if the member has no such writing. */
  fetch: () => dataOf(supabase.rpc('writing_by_id', { writing })),
  saveEdit: (edit) => change('edit_writing', { writing, edit }),
  revert: (version) => change('revert_writing', { writing, version }),
  addVersion: (request, onText) =>
    streamFunction('writing', { ...request, writingId: writing }, (event, { text }) => onText(text)),
});
