import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { createCacheStorage, removeSavedReplies } from './cacheStorage';
import { queryClient } from './queryClient';

/** A release that changes the shape of a cached reply raises this, and migrates the older cache. */
const FORMAT_VERSION = 1;

let stopSaving: (() => void) | undefined;

/** Loads the user's saved replies, and saves every later one. Another user's are discarded. */
export async function openCache(userId: string): Promise<void> {
  stopSaving?.();
  // A write that finished after the last user left must not be saved as this one's.
  queryClient.removeQueries({ type: 'inactive' });
  const buster = `${FORMAT_VERSION}:${userId}`;
  const persister = createCacheStorage(buster);
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    persister,
    buster,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.fleeting,
      shouldDehydrateMutation: () => false,
    },
  });
  stopSaving = () => {
    unsubscribe();
    persister.close();
  };
  // The server can refill a cache that cannot be read.
  await restored.catch(() => undefined);
}

export async function clearCache(): Promise<void> {
  stopSaving?.();
  queryClient.clear();
  await removeSavedReplies();
}
