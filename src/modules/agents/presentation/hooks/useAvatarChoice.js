import { pickFields, PORTRAIT_FIELDS } from '#rules/agent';
import { Failure } from '#rules/failure';
import { useAction } from '@/shared/hooks/useAction';
import { useMembersOnly } from '@/shared/hooks/useMember';
import { newId } from '@/shared/lib/ids';
import { pickPicture, shrinkPicture } from '@/shared/lib/pictures';
import { firstInvalid } from '../../domain/draft';
import { drawPortrait } from '../../infrastructure/builderFunctions';
import { useDraft } from './useDraft';

const AVATAR_SHAPE = { longest: 384, square: true };

export function useAvatarChoice() {
  const draft = useDraft();
  const setPicture = (picture) =>
    draft.update(({ fields }) => ({ picture, fields: { ...fields, avatarId: picture?.id ?? null } }));

  async function take(uri) {
    if (uri) setPicture({ id: newId(), uri: await shrinkPicture(uri, AVATAR_SHAPE) });
  }

  const picking = useAction(async (source) => take(await pickPicture(source, AVATAR_SHAPE)));
  const drawing = useAction(async () => {
    const { fields, base } = draft.read();
    if (firstInvalid(fields, PORTRAIT_FIELDS)) throw new Failure('describe_first');
    const uri = await drawPortrait(pickFields(fields, PORTRAIT_FIELDS));
    // A new agent's draft that was created or discarded meanwhile must not come back.
    if (base || draft.read() !== draft.initial) await take(uri);
  });

  return {
    picking,
    drawing,
    remove: () => setPicture(undefined),
    pick(source) {
      if (drawing.error) drawing.reset();
      picking.run(source);
    },
    draw: useMembersOnly()(() => {
      if (picking.error) picking.reset();
      drawing.run();
    }),
  };
}
