import { useAddFile, useFile } from '@/modules/files';
import { useAction } from '@/shared/hooks/useAction';
import { newId } from '@/shared/lib/ids';
import { pickPicture, shrinkPicture } from '@/shared/lib/pictures';

// Large enough to read a page of print, and small enough to keep with a draft.
const PHOTO_SHAPE = { longest: 1280 };

/** The actions that attach a photo or a file to a draft. It is `ready` to send once they have done their work. */
export function useAttachments({ fileId, choose }) {
  const { data: file } = useFile(fileId);
  const filing = useAddFile((added) => choose({ fileId: added }));
  const picking = useAction(async (source) => {
    const uri = await pickPicture(source);
    if (uri) choose({ photo: { id: newId(), uri: await shrinkPicture(uri, PHOTO_SHAPE) } });
  });
  const failed = [picking, filing].find(({ error }) => error);

  const start = (action) => (input) => {
    failed?.reset();
    action.run(input);
  };

  return {
    pickPhoto: start(picking),
    pickFile: start(filing),
    failed,
    ready: !picking.busy && !filing.busy && (!fileId || file?.status === 'ready'),
  };
}
