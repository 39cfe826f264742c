import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { fitToBudget } from './cacheBudget';
import { queryClient } from './queryClient';

const KEY = 'bedside.cache';

/** A release that changes the shape of a cached reply raises this, and migrates the older cache. */
const FORMAT_VERSION = 1;

let stopSaving: (() => void) | undefined;

/** Loads the user's saved replies, and saves every later one. Another user's are discarded. */
export async function openCache(userId: string): Promise<void> {
  stopSaving?.();
  // A write that finished after the last user left must not be saved as this one's.
  queryClient.removeQueries({ type: 'inactive' });
  let open = true;
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    maxAge: Infinity,
    buster: `${FORMAT_VERSION}:${userId}`,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.fleeting,
      shouldDehydrateMutation: () => false,
    },
    persister: createAsyncStoragePersister({
      key: KEY,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Saves are throttled, so one can still arrive after sign-out.
        setItem: (key, value) => open && AsyncStorage.setItem(key, value),
      },
      serialize: (saved) =>
        JSON.stringify({
          ...saved,
          clientState: { mutations: [], queries: fitToBudget(saved.clientState.queries) },
        }),
    }),
  });
  stopSaving = () => {
    open = false;
    unsubscribe();
  };
  // An unreadable cache has been discarded by now, and the server can refill it.
  await restored.catch(() => undefined);
}

export async function clearCache(): Promise<void> {
  stopSaving?.();
  queryClient.clear();
  await AsyncStorage.removeItem(KEY);
}
