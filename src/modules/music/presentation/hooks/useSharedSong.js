import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMember } from '@/shared/hooks/useMember';
import { ROUTES } from '@/shared/lib/routes';
import { linkedFile } from '../../infrastructure/songDownloads';
import { openSongLink } from '../../infrastructure/songRepository';

/** The song behind a link. Only a member gets a `file` to play. */
export function useSharedSong(token) {
  const navigation = useNavigation();
  const account = useMember()?.id;
  const query = useQuery({ queryKey: ['song-links', token], queryFn: () => openSongLink(token) });
  const song = query.error?.code === 'not_found' ? null : query.data;
  return {
    query,
    song,
    file: song && account && linkedFile(account, token, song.title),
    signIn: () => navigation.navigate(ROUTES.signIn),
  };
}
