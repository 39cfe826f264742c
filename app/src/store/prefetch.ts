import type { AttemptSummary, CaseSummary } from '@bedside/contract';
import { QueryObserver } from '@tanstack/react-query';
import { prefetchImages } from '../services/images';
import { currentUserId } from './currentUser';
import { ALL_FINISHED, queries } from './queries';
import { queryClient } from './queryClient';

const RECENT_ATTEMPTS = 20;

async function saveAttempt(attemptId: string): Promise<void> {
  const options = queries.attempt(attemptId);
  const before = queryClient.getQueryData(options.queryKey);
  const attempt = await queryClient.fetchQuery(options);
  if (attempt === before) return;
  const results = attempt.orders.flatMap((order) => order.results);
  void prefetchImages(results.flatMap((result) => result.imageUrl ?? []));
}

async function saveReview({ id, caseId, status }: AttemptSummary): Promise<void> {
  await Promise.all([saveAttempt(id), queryClient.fetchQuery(queries.scorecard(id))]);
  const comparison = queries.comparison(caseId);
  const compared = queryClient.getQueryData(comparison.queryKey)?.attempts;
  if (status === 'scored' && !compared?.some((attempt) => attempt.id === id))
    await queryClient.fetchQuery(comparison);
}

/**
 * Fetches what the learner is likeliest to open offline, a little at a time. It is only a head
 * start, so a failure is left for the screen that needs the reply to report.
 */
export async function prefetchForOffline(): Promise<void> {
  const userId = currentUserId();
  if (!userId) return;
  await Promise.all([
    queryClient.prefetchQuery(queries.library),
    queryClient.prefetchInfiniteQuery(queries.history(ALL_FINISHED)),
    queryClient.prefetchQuery(queries.insights),
    queryClient.prefetchQuery(queries.catalogue),
    queryClient.prefetchQuery(queries.serverInfo),
  ]);
  const { weekly, cases = [] } = queryClient.getQueryData(queries.library.queryKey) ?? {};
  const finished =
    queryClient.getQueryData(queries.history(ALL_FINISHED).queryKey)?.pages[0]?.attempts ?? [];
  const inProgress = cases.flatMap((each) => each.inProgress?.attemptId ?? []);

  const jobs = [
    ...(weekly ? [() => queryClient.fetchQuery(queries.briefing(weekly.caseId))] : []),
    ...inProgress.slice(0, RECENT_ATTEMPTS).map((id) => () => saveAttempt(id)),
    ...finished.slice(0, RECENT_ATTEMPTS).map((summary) => () => saveReview(summary)),
  ];
  for (const job of jobs) {
    if (currentUserId() !== userId) return;
    await job().catch(() => undefined);
  }
}

/** Follows a committed attempt to its score, whichever screen is open, and then saves the review. */
export function prefetchOnceScored(attemptId: string): void {
  const stop = new QueryObserver(queryClient, queries.scorecard(attemptId)).subscribe(
    ({ data, isError }) => {
      if (data?.status !== 'scored' && !isError) return;
      stop();
      void prefetchForOffline();
    },
  );
}

/** Whether the device holds anything of this case to open offline. */
export function isCaseSaved({ id, inProgress, lastAttempt }: CaseSummary): boolean {
  const attemptId = inProgress?.attemptId ?? lastAttempt?.id;
  return attemptId
    ? isAttemptSaved(attemptId)
    : queryClient.getQueryData(queries.briefing(id).queryKey) !== undefined;
}

export function isAttemptSaved(attemptId: string): boolean {
  return queryClient.getQueryData(queries.attempt(attemptId).queryKey) !== undefined;
}
