import { useRedeemOnArrival } from '../hooks/useRedeemOnArrival';
import { useSongWatch } from '../hooks/useSongWatch';

/** Sees songs and purchases to their end, whichever screen is open. It belongs beside the root navigator. */
export function MusicWatch() {
  useSongWatch();
  useRedeemOnArrival();
  return null;
}
