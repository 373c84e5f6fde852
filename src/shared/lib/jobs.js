import { callFunction } from './functions';

const POLL_MS = 1000;
const REVIVE_EVERY_MS = 5000;

let revivedAt = 0;

/** Has the backend restart any job whose function died. If this call fails, a later one does it. */
export function reviveJobs() {
  if (Date.now() - revivedAt < REVIVE_EVERY_MS) return;
  revivedAt = Date.now();
  callFunction('revive').catch(() => {});
}

/** Query options that poll, and keep jobs alive, for as long as `isRunning(data)`. */
export const polledWhile = (isRunning) => ({
  refetchInterval({ state: { data } }) {
    if (!data || !isRunning(data)) return false;
    reviveJobs();
    return POLL_MS;
  },
});
