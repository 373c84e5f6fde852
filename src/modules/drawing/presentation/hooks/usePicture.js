import { useDownloads, useKeptFiles, useKeptUri } from '@/shared/hooks/useDownloads';
import { useOnline } from '@/shared/hooks/useOnline';
import { useSignedImage } from '@/shared/hooks/useSignedImage';
import { pictureUrl } from '../../infrastructure/drawingRepository';

/** A picture's `image`, from this device if it has been downloaded, and the `actions` that save and share it. */
export function usePicture(picture) {
  const locate = () => pictureUrl(picture.key);
  const uri = useKeptUri(useKeptFiles(picture.workId).find(({ slot }) => slot === picture.slot));
  const signed = useSignedImage(picture.key, locate);
  const online = useOnline();
  const { saving, sharing } = useDownloads();

  const start = (action, other) => () => {
    other.reset();
    action.run({ ...picture, locate });
  };

  return {
    image: uri ? { source: { uri } } : { ...signed, online },
    actions: {
      save: start(saving, sharing),
      share: start(sharing, saving),
      saving: saving.busy,
      sharing: sharing.busy,
      disabled: !online && !uri,
      error: saving.error ?? sharing.error,
      retry: saving.error ? saving.retry : sharing.retry,
    },
  };
}
