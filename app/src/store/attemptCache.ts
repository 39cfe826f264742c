import type { Attempt } from '@bedside/contract';
import { queries } from './queries';
import { queryClient } from './queryClient';

export function refreshAttempt(attemptId: string): void {
  void queryClient.invalidateQueries({ queryKey: queries.attempt(attemptId).queryKey });
}

/** Adds a write's reply to the cached attempt, which saves fetching the whole attempt again. */
export function amendAttempt(attemptId: string, change: (attempt: Attempt) => Attempt): void {
  const { queryKey } = queries.attempt(attemptId);
  queryClient.setQueryData(queryKey, (attempt) => attempt && change(attempt));
  // A fetch that began before the write would take the change away again.
  if (queryClient.isFetching({ queryKey })) refreshAttempt(attemptId);
}
