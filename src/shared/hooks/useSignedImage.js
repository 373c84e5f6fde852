import { useQuery } from '@tanstack/react-query';
import { WHILE_SIGNED } from '../lib/storage';

const SIGN_AGAIN_AFTER_MS = 5000;

/** A stored picture's `source`, from `sign()`, with an `onError` that signs again in case the URL had expired. */
export function useSignedImage(cacheKey, sign) {
  const query = useQuery({
    queryKey: ['signed', cacheKey],
    queryFn: sign,
    enabled: Boolean(cacheKey),
    ...WHILE_SIGNED,
  });
  return {
    source: query.data ? { uri: query.data, cacheKey } : undefined,
    error: query.error,
    retry: query.refetch,
    onError: () => Date.now() - query.dataUpdatedAt > SIGN_AGAIN_AFTER_MS && query.refetch(),
  };
}
