import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { deviceStore, storedValues } from '../lib/deviceStore';
import { useKeyed } from '../lib/keyedState';
import { useMember } from './useMember';

/** The current account's store. It stays that account's, so a late reply never lands in the next one. */
export function useDeviceStore() {
  const account = useMember()?.id;
  return useMemo(() => deviceStore(account), [account]);
}

/** Like `useState`, but kept on the device for this account. Setting `undefined` forgets the value. */
export function useStored(name, initial) {
  const store = useDeviceStore();
  return [useKeyed(storedValues, store.keyOf(name)) ?? initial, (value) => store.write(name, value)];
}

/** Every stored value whose name begins with `start`. */
export function useStoredList(start) {
  const store = useDeviceStore();
  return useStore(
    storedValues.store,
    useShallow(() => store.names(start).map(store.read)),
  );
}
