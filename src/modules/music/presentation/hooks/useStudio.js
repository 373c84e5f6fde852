import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { songSchema } from '#rules/song';
import { problemWith } from '#rules/text';
import { useAction } from '@/shared/hooks/useAction';
import { useMembersOnly } from '@/shared/hooks/useMember';
import { useMissingServices } from '@/shared/hooks/useMissingServices';
import { useOnline } from '@/shared/hooks/useOnline';
import { ROUTES } from '@/shared/lib/routes';
import { useLyricWriter } from './useLyricWriter';
import { useSongDraft } from './useSongDraft';
import { useStartSong } from './useStartSong';

/** `showTitle` brings the title's field into view when it holds an action back. */
export function useStudio(showTitle) {
  const navigation = useNavigation();
  const online = useOnline();
  const membersOnly = useMembersOnly();
  const isMissing = useMissingServices();
  const startSong = useStartSong();
  const { draft, change, clear } = useSongDraft();
  const writer = useLyricWriter(draft, change);
  const [titleAskedFor, setTitleAskedFor] = useState(false);
  const titleProblem = problemWith(songSchema.shape.title, draft.title);

  const generating = useAction(
    async () => {
      await startSong(draft.id, songSchema.parse(draft));
      clear(draft.id);
      return draft.id;
    },
    (songId) => navigation.replace(ROUTES.song, { songId }),
  );

  function askForTitle() {
    setTitleAskedFor(true);
    showTitle();
  }

  const onceTitled = (action) => (titleProblem ? askForTitle : membersOnly(action));

  return {
    draft,
    change,
    titleProblem: titleAskedFor || draft.title ? titleProblem : undefined,
    notSetUp: isMissing('music'),
    writer: { ...writer, run: onceTitled(writer.run), disabled: !online },
    generating: {
      ...generating,
      run: onceTitled(generating.run),
      disabled: !online || writer.busy || Boolean(problemWith(songSchema.shape.lyrics, draft.lyrics)),
    },
  };
}
