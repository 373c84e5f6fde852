import { useQuery } from '@tanstack/react-query';
import { useAction } from '@/shared/hooks/useAction';
import { polledWhile } from '@/shared/lib/jobs';
import { KEPT_OFFLINE } from '@/shared/lib/queryClient';
import { songFile } from '../../infrastructure/songDownloads';
import { findSongs } from '../../infrastructure/songRepository';
import { useStartSong } from './useStartSong';
import { useStems } from './useStems';

/** One of the member's songs, which is null once it is deleted. */
export function useSong(songId) {
  const startSong = useStartSong();
  const query = useQuery({
    queryKey: ['songs', songId],
    queryFn: async () => (await findSongs([songId]))[0] ?? null,
    meta: KEPT_OFFLINE,
    ...polledWhile(({ status }) => status === 'generating'),
  });
  return {
    query,
    song: query.data,
    fileOf: (extension) => songFile(query.data, extension),
    retrying: useAction(() => startSong(songId)),
    stems: useStems(songId),
  };
}
