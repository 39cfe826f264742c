import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

export type SavedQuery = PersistedClient['clientState']['queries'][number];

/** Well inside what a browser or Android lets an app store, and quick to read at launch. */
export const CACHE_BUDGET_BYTES = 1_500_000;
const HISTORY_PAGES_KEPT = 4;
const LISTS = ['server', 'library', 'catalogue', 'insights', 'history'];

const sizes = new WeakMap<object, number>();

/** Measured once for each reply, since most are unchanged from one save to the next. */
function byteSize(query: SavedQuery): number {
  const measure = (value: unknown): number =>
    new TextEncoder().encode(JSON.stringify(value)).length;
  const data = query.state.data as object;
  const dataSize = sizes.get(data) ?? measure(data);
  sizes.set(data, dataSize);
  return dataSize + measure({ ...query, state: { ...query.state, data: null } });
}

function isEssential({ queryKey, state }: SavedQuery): boolean {
  return (
    LISTS.includes(String(queryKey[0])) ||
    (state.data as { status?: string }).status === 'in_progress'
  );
}

function firstPages(data: InfiniteData<unknown>): InfiniteData<unknown> {
  return {
    pages: data.pages.slice(0, HISTORY_PAGES_KEPT),
    pageParams: data.pageParams.slice(0, HISTORY_PAGES_KEPT),
  };
}

/** A refresh that failed leaves good data behind, which is what the next launch should see. */
function asSaved(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: query.queryKey[0] === 'history' ? firstPages(data as InfiniteData<unknown>) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Keeps the lists and the attempts in progress, then the newest of the rest that fit. */
export function fitToBudget(
  queries: SavedQuery[],
  budget: number = CACHE_BUDGET_BYTES,
): SavedQuery[] {
  let room = budget;
  return queries
    .map(asSaved)
    .sort(
      (a, b) =>
        Number(isEssential(b)) - Number(isEssential(a)) ||
        b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .filter((query) => {
      const needed = byteSize(query);
      if (needed > room) return false;
      room -= needed;
      return true;
    });
}
