import { Image } from 'expo-image';
import { useState } from 'react';
import { useSignedImage } from '../hooks/useSignedImage';
import { signedUrl } from '../lib/storage';
import { colors } from '../theme';
import { ErrorNotice } from './Notice';

/** One of the member's own pictures. It takes its own proportions, unless `style` sets others. */
export function StoredImage({ bucket, objectKey, label, style, ...props }) {
  const [aspectRatio, setAspectRatio] = useState(1);
  const { source, onError, error, retry } = useSignedImage(`${bucket}/${objectKey}`, () =>
    signedUrl(bucket, objectKey),
  );
  if (error && !source) return <ErrorNotice error={error} onRetry={retry} />;
  return (
    <Image
      {...props}
      source={source}
      onError={onError}
      onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
      accessibilityLabel={label}
      style={{ aspectRatio, borderRadius: 12, backgroundColor: colors.sheet, ...style }}
    />
  );
}
