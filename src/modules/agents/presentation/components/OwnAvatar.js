import { objectKey } from '#rules/storage';
import { useMember } from '@/shared/hooks/useMember';
import { useSignedImage } from '@/shared/hooks/useSignedImage';
import { signedUrl } from '@/shared/lib/storage';
import { Avatar } from '@/shared/ui';
import { useDraftField, useDraftPart } from '../hooks/useDraft';

/** An avatar of the member's that no card may show: a revision's, or a draft's, maybe still only in its `picture`. */
export function OwnAvatar({ fields: { name, avatarId }, picture, size }) {
  const member = useMember();
  const isLocal = Boolean(picture) && picture.id === avatarId;
  const key = avatarId && member && !isLocal && objectKey(member.id, avatarId);
  const { source, onError } = useSignedImage(key && `avatars/${key}`, () => signedUrl('avatars', key));
  return (
    <Avatar
      name={name}
      size={size}
      source={isLocal ? { uri: picture.uri, cacheKey: avatarId } : source}
      onError={onError}
    />
  );
}

export function DraftAvatar({ name, size }) {
  const [typedName] = useDraftField('name');
  const [avatarId] = useDraftField('avatarId');
  const picture = useDraftPart((draft) => draft.picture);
  return <OwnAvatar fields={{ name: name ?? typedName, avatarId }} picture={picture} size={size} />;
}
