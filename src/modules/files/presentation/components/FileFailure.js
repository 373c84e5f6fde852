import { ErrorNotice } from '@/shared/ui';
import { useRetry } from '../hooks/useRetry';

export function FileFailure({ file }) {
  return <ErrorNotice {...useRetry(file)} />;
}
