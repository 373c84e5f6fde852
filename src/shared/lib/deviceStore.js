// What each account keeps on this device: held in memory for instant reads, and written out on every change.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyedState } from './keyedState';

export const STORAGE_PREFIX = 'castlark:v1:';

const GUEST = 'guest';
const prefixOf = (account) => `${STORAGE_PREFIX}${account}:`;

export const storedValues = keyedState();
/** True for each key whose latest value the device refused to store. */
export const unsavedValues = keyedState();

const saving = new Set();

/** Writes a key out, and again if it changed meanwhile, so that fast typing never queues up writes. */
async function save(key) {
  if (saving.has(key)) return;
  saving.add(key);
  let value;
  let failed;
  do {
    value = storedValues.read(key);
    const written =
      value === undefined ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(value));
    failed = await written.then(
      () => false,
      () => true,
    );
  } while (value !== storedValues.read(key));
  saving.delete(key);
  if (failed !== Boolean(unsavedValues.read(key))) unsavedValues.write(key, failed);
}

/** One account's values, by name. Writing `undefined` removes one. */
export function deviceStore(account = GUEST) {
  const keyOf = (name) => prefixOf(account) + name;
  const read = (name) => storedValues.read(keyOf(name));

  function write(name, value) {
    storedValues.write(keyOf(name), value);
    return save(keyOf(name));
  }

  const names = (start = '') =>
    Object.entries(storedValues.store.getState())
      .filter(([key, value]) => value !== undefined && key.startsWith(keyOf(start)))
      .map(([key]) => key.slice(prefixOf(account).length));

  return { keyOf, read, write, names, update: (name, change) => write(name, change(read(name))) };
}

async function load(account) {
  const known = storedValues.store.getState();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(account)) && !(key in known));
  // One at a time, so that an unreadable value costs only itself.
  await Promise.allSettled(
    keys.map(async (key) => storedValues.write(key, JSON.parse(await AsyncStorage.getItem(key)))),
  );
}

/** Loads an account's values. A member also takes over whatever they typed as a guest. */
export async function openDeviceStore(account = GUEST) {
  await Promise.all([load(GUEST), load(account)]);
  if (account === GUEST) return;
  const guest = deviceStore();
  for (const name of guest.names()) {
    const typed = guest.read(name);
    await deviceStore(account).update(name, (own) =>
      typeof own === 'string' && own !== typed ? [own, typed].filter(Boolean).join('\n\n') : typed,
    );
    await guest.write(name, undefined);
  }
}
