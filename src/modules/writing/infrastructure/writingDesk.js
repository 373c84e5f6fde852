import { workPrefix } from '@/shared/lib/downloads';
import { keyedState } from '@/shared/lib/keyedState';
import { queryClient } from '@/shared/lib/queryClient';
import { writingRepository } from './writingRepository';

/** The version that the AI is writing, `{request, text}`, or has failed to write, `{request, error}`. */
export const attempts = keyedState();

const slot = ({ read, write }, key) => ({ key, read: () => read(key), write: (value) => write(key, value) });

/**
 * All that the flows need to work on one writing. It outlives the screen, so leaving interrupts nothing.
 *   server    its repository
 *   saved     the writing as the server last gave it
 *   edit      typing that the server does not have yet, kept on the device
 *   attempt   its entry in `attempts`
 */
export function writingDesk(store, writingId) {
  const ownKey = store.keyOf(writingId);
  const cache = {
    read: (queryKey) => queryClient.getQueryData(queryKey),
    async write(queryKey, writing) {
      // A read that began earlier would put older words back.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, writing);
    },
  };
  return {
    server: writingRepository(writingId),
    saved: slot(cache, ['writings', ownKey]),
    edit: slot(store, `${workPrefix(writingId)}edit`),
    attempt: slot(attempts, ownKey),
  };
}
