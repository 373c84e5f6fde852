import { useQuery } from '@tanstack/react-query';
import { polledWhile } from '@/shared/lib/jobs';
import { useKeyed } from '@/shared/lib/keyedState';
import { KEPT_OFFLINE } from '@/shared/lib/queryClient';
import { isRunning, withUpload } from '../../domain/status';
import { currentFile, uploads } from '../../infrastructure/uploads';

/** The query for a file, which polls while it is uploaded or analysed. Its data is null if the file is gone. */
export function useFile(fileId) {
  const upload = useKeyed(uploads, fileId);
  return useQuery({
    queryKey: ['files', fileId],
    queryFn: () => currentFile(fileId),
    select: (file) => file && withUpload(file, upload),
    enabled: Boolean(fileId),
    meta: KEPT_OFFLINE,
    ...polledWhile((file) => isRunning(file) || upload?.running),
  });
}
