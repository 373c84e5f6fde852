import { useAction } from '@/shared/hooks/useAction';
import { useStored } from '@/shared/hooks/useStored';
import { parseLyrics } from '../../domain/parseLyrics';
import { pickLyricsFile } from '../../infrastructure/lyricsFile';

/** Pasted or imported lyrics, which go to `onLyrics` as sections. */
export function useLyricsUpload(onLyrics) {
  const [pasted, setPasted] = useStored('music:pasted', '');
  return {
    pasted,
    setPasted,
    importing: useAction(pickLyricsFile, (sheet) => sheet && onLyrics(parseLyrics(sheet))),
    acceptPasted() {
      onLyrics(parseLyrics(pasted));
      setPasted(undefined);
    },
  };
}
