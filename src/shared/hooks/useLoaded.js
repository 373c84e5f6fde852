import { useEffect } from 'react';
import { keyedState, useKeyed } from '../lib/keyedState';
import { useOnline } from './useOnline';

const files = keyedState();

/**
 * The exports of a heavy file that `load()` imports: undefined until it has come, and null while a browser cannot
 * fetch it. Unlike `onDemand`, this lets a part of a screen show something plainer meanwhile.
 */
export function useLoaded(name, load) {
  const online = useOnline();
  useEffect(() => {
    if (files.read(name)) return;
    load()
      .catch(() => null)
      .then((file) => files.update(name, (known) => known ?? file));
  }, [name, load, online]);
  return useKeyed(files, name);
}
