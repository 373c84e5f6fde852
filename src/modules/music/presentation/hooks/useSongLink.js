import { useAction } from '@/shared/hooks/useAction';
import { linkTo } from '@/shared/lib/links';
import { refresh } from '@/shared/lib/queryClient';
import { shareText } from '@/shared/lib/shareText';
import { setSongLink } from '../../infrastructure/songRepository';

/** An action that, run with true, gives the song a link and shares it, and with false turns the link off. */
export const useSongLink = (songId) =>
  useAction(
    (shared) => setSongLink(songId, shared).finally(() => refresh('songs')),
    (token) => token && shareText(linkTo(`s/${token}`)),
  );
