import { Image } from 'expo-image';
import { objectKey } from '#rules/storage';
import { useMember } from '@/shared/hooks/useMember';
import { colors } from '@/shared/theme';
import { StoredImage } from '@/shared/ui';

const FRAME = { aspectRatio: 1, borderRadius: 12, backgroundColor: colors.sheet };

/** A picture in a chat: by its `uri` while only this device has it, or else by its `id` in the member's storage. */
export function Picture({ id, uri, label, style }) {
  const member = useMember();
  if (uri)
    return <Image source={{ uri }} accessibilityLabel={label} contentFit="contain" style={{ ...FRAME, ...style }} />;
  if (!member) return null;
  return (
    <StoredImage
      bucket="pictures"
      objectKey={objectKey(member.id, id)}
      label={label}
      contentFit="contain"
      style={style}
    />
  );
}
