import { useAction } from '@/shared/hooks/useAction';
import { useMember, useMembersOnly } from '@/shared/hooks/useMember';
import { pickFile } from '@/shared/lib/deviceFiles';
import { newId } from '@/shared/lib/ids';
import { admitFile } from '../../domain/formats';
import { contentOf } from '../../infrastructure/readers';
import { beginFile } from '../../infrastructure/uploads';

async function addFile(member, options) {
  const picked = await pickFile();
  if (!picked) return null;
  const { kind, format, reader } = admitFile(picked, options);
  const content = await contentOf(picked, reader);
  return beginFile(member.id, { id: newId(), kind, format, name: picked.name, size: content.size }, content);
}

/**
 * The action of picking a file, which sends a guest to Sign-in. `onAdded(fileId)` is called as its upload begins.
 * With the option `documentsOnly`, recordings are refused.
 */
export function useAddFile(onAdded, options) {
  const member = useMember();
  const membersOnly = useMembersOnly();
  const adding = useAction(
    () => addFile(member, options),
    (fileId) => fileId && onAdded(fileId),
  );
  return { ...adding, run: membersOnly(adding.run) };
}
