import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { fitToBudget, type SavedQuery } from './cacheBudget';

/** Release 0.1.0 kept every reply in one row of this name, which reads like any other row. */
const PREFIX = 'bedside.cache';

/** Gathers a burst of changes, and keeps the write out of the task that draws them. */
const SAVE_DELAY_MS = 250;

const rowKey = ({ queryHash }: SavedQuery): string => `${PREFIX}.${queryHash}`;

const revision = ({ state }: SavedQuery): string =>
  [state.dataUpdateCount, state.dataUpdatedAt, state.isInvalidated].join();

async function savedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
}

export async function removeSavedReplies(): Promise<void> {
  await Promise.all((await savedKeys()).map((key) => AsyncStorage.removeItem(key)));
}

/**
 * Keeps each reply in a row of its own, so that a save costs only as much as what changed. A row
 * that is damaged, or marked with another user's or format's `buster`, is dropped.
 */
export function createCacheStorage(buster: string): Persister & { close(): void } {
  const revisions = new Map<string, string>();
  let latest: PersistedClient;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function drop(key: string): Promise<void> {
    revisions.delete(key);
    await AsyncStorage.removeItem(key);
  }

  async function write(query: SavedQuery): Promise<void> {
    const row = { ...latest, clientState: { mutations: [], queries: [query] } };
    await AsyncStorage.setItem(rowKey(query), JSON.stringify(row));
    revisions.set(rowKey(query), revision(query));
  }

  function save(): void {
    timer = undefined;
    const kept = fitToBudget(latest.clientState.queries);
    const keptKeys = new Set(kept.map(rowKey));
    // A write that fails, as on a full disk, is tried again with the next save.
    void Promise.allSettled([
      ...[...revisions.keys()].filter((key) => !keptKeys.has(key)).map(drop),
      ...kept.filter((query) => revisions.get(rowKey(query)) !== revision(query)).map(write),
    ]);
  }

  async function read(key: string): Promise<SavedQuery[]> {
    const row = await AsyncStorage.getItem(key)
      .then((text) => JSON.parse(String(text)) as PersistedClient | null)
      .catch(() => null);
    if (row?.buster !== buster) {
      await drop(key);
      return [];
    }
    revisions.set(key, row.clientState.queries.map(revision).join());
    return row.clientState.queries;
  }

  return {
    persistClient(client) {
      latest = client;
      timer ??= setTimeout(save, SAVE_DELAY_MS);
    },
    async restoreClient() {
      const queries = (await Promise.all((await savedKeys()).map(read))).flat();
      return { buster, timestamp: Date.now(), clientState: { mutations: [], queries } };
    },
    removeClient: removeSavedReplies,
    close: () => clearTimeout(timer),
  };
}
