import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { STORAGE_PREFIX } from '@/shared/lib/deviceStore';
import { queryClient } from '@/shared/lib/queryClient';
import { settings } from '@/shared/lib/settings';

// Android cannot read back a stored value over 2 MB, and drafts must always find room beside this.
const MOST_CHARS = 500_000;

/** The most recent queries that fit, each as it was when it last succeeded. */
function serialize({ clientState, ...rest }) {
  let room = MOST_CHARS;
  const queries = clientState.queries
    .map(({ state, ...query }) => ({
      ...query,
      state: { ...state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...rest, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: `${STORAGE_PREFIX}cache`, serialize });

let stopSaving;

/** Gives the query cache to an account. Whatever it held for another one is dropped, in memory and on the device. */
export async function openOfflineCache(account) {
  const options = {
    queryClient,
    persister,
    buster: `${settings.version}:${account}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.offline) && state.data !== undefined },
  };
  if (stopSaving) {
    stopSaving();
    // Not `resetQueries`, which would refetch before the screens know who is signed in.
    queryClient
      .getQueryCache()
      .getAll()
      .forEach((query) => query.reset());
    persistQueryClientSave(options);
  } else {
    // An unreadable cache is removed by the library, and costs only a refetch.
    await persistQueryClientRestore(options).catch(() => {});
  }
  stopSaving = persistQueryClientSubscribe(options);
}
