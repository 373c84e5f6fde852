import { Failure } from '#rules/failure';
import { useAction } from '@/shared/hooks/useAction';
import { useMember } from '@/shared/hooks/useMember';
import { pickFile } from '@/shared/lib/deviceFiles';
import { admitFile } from '../../domain/formats';
import { canRetry } from '../../domain/status';
import { contentOf } from '../../infrastructure/readers';
import { startUpload, uploads } from '../../infrastructure/uploads';

async function pickAgain(file) {
  const picked = await pickFile();
  if (!picked) return undefined;
  const content = picked.name === file.name && (await contentOf(picked, admitFile(picked).reader));
  if (content.size !== file.size) throw new Failure('other_file');
  return content;
}

async function retry(member, file) {
  // Once the app has been closed, it may no longer open what was picked.
  const lost = file.stage === 'uploading' && file.parts > 0 && file.progress < 1 && !uploads.read(file.id)?.content;
  const content = lost ? await pickAgain(file) : undefined;
  if (content || !lost) startUpload(member.id, file.id, content);
}

/** Why a file failed, as `error`, and an `onRetry` that goes on from where it stopped, if that could help. */
export function useRetry(file) {
  const member = useMember();
  const retrying = useAction(() => retry(member, file));
  return { error: retrying.error ?? file.error, onRetry: canRetry(file) && retrying.run };
}
