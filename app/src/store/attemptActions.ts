import type { Attempt, Decision, HintTierId, Step } from '@bedside/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import * as attempts from '../services/attempts';
import { toFailure } from '../services/failure';
import { haptics } from '../services/haptics';
import { newRequestId } from '../services/requestId';
import { withExam, withHint, withOrder } from '../utils/attempt';
import { amendAttempt, refreshAttempt } from './attemptCache';
import { isOnline } from './connection';
import { dropDrafts, keepDraft, readDrafts } from './drafts';
import { outbox } from './outbox';
import { prefetchOnceScored } from './prefetch';
import { queries } from './queries';
import { queryClient } from './queryClient';

type Write<Input, Reply = void> = UseMutationResult<Reply, Error, Input>;

/**
 * A write whose id is kept until it succeeds, so that trying again after a lost reply repeats the
 * request and does not make a second one.
 */
function useRepeatableWrite<Input, Reply>(
  write: (input: Input, id: string) => Promise<Reply>,
  attemptId?: string,
): Write<Input, Reply> {
  const ids = useRef(new Map<string, string>());
  return useMutation({
    async mutationFn(input: Input) {
      const request = JSON.stringify(input);
      const id = ids.current.get(request) ?? newRequestId();
      ids.current.set(request, id);
      const reply = await write(input, id);
      ids.current.delete(request);
      return reply;
    },
    onError(error) {
      // A refusal means that the attempt has moved on, perhaps on another device.
      if (attemptId && toFailure(error).kind === 'refused') refreshAttempt(attemptId);
    },
  });
}

function keepAttempt(attempt: Attempt): void {
  const { queryKey } = queries.attempt(attempt.id);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, attempt);
  void queryClient.invalidateQueries({ queryKey: queries.library.queryKey });
}

/** Once an attempt is closed, what was still unsent can never be sent. */
export function discardUnsent(attemptId: string): void {
  outbox.remove((question) => question.attemptId === attemptId);
  dropDrafts(attemptId);
}

/** Starts a case, or restarts it when given the attempt that is to be abandoned. */
export function useStartAttempt(caseId: string): Write<{ abandon?: string }, Attempt> {
  return useRepeatableWrite(async ({ abandon }, id) => {
    const attempt = await attempts.startAttempt(caseId, abandon ? { restart: true, id } : {});
    keepAttempt(attempt);
    if (abandon) {
      discardUnsent(abandon);
      amendAttempt(abandon, (old) => ({ ...old, status: 'abandoned' }));
      refreshAttempt(abandon);
    }
    return attempt;
  });
}

/** The server's copy knows where another device stopped; the saved one serves offline. */
export async function loadAttempt(attemptId: string): Promise<Attempt> {
  const options = queries.attempt(attemptId);
  const saved = queryClient.getQueryData(options.queryKey);
  if (saved && !isOnline()) return saved;
  try {
    return await queryClient.fetchQuery({ ...options, networkMode: 'always', retry: false });
  } catch (error) {
    if (saved) return saved;
    throw error;
  }
}

export function useExamine(attemptId: string): Write<string> {
  return useRepeatableWrite(async (systemId: string) => {
    const exam = await attempts.examine(attemptId, { systemId });
    amendAttempt(attemptId, (attempt) => withExam(attempt, exam));
  }, attemptId);
}

export function useOrderTests(attemptId: string): Write<string[]> {
  return useRepeatableWrite(async (testIds: string[], id) => {
    const order = await attempts.orderTests(attemptId, { id, testIds });
    amendAttempt(attemptId, (attempt) => withOrder(attempt, order));
    keepDraft(attemptId, { testIds: undefined });
  }, attemptId);
}

export function useTakeHint(attemptId: string): Write<HintTierId> {
  return useRepeatableWrite(async (hintId: HintTierId, id) => {
    const hint = await attempts.takeHint(attemptId, { id, hintId });
    amendAttempt(attemptId, (attempt) => withHint(attempt, hint));
  }, attemptId);
}

export function useCommit(attemptId: string): Write<Decision> {
  return useRepeatableWrite(async (decision: Decision) => {
    const attempt = await attempts.commitDecision(attemptId, decision);
    discardUnsent(attemptId);
    keepAttempt(attempt);
    haptics.success();
    prefetchOnceScored(attemptId);
  }, attemptId);
}

/** Records where Resume returns to. The saved attempt takes it at once, so that it holds offline. */
export function saveStep(attemptId: string, step: Step): void {
  amendAttempt(attemptId, (attempt) => ({ ...attempt, step }));
  // A step that does not arrive is sent again when its screen is next seen online.
  if (isOnline()) attempts.saveProgress(attemptId, { step }).catch(() => undefined);
}

/** Hands the device's draft decision to the server. Until that succeeds, the device keeps it. */
export async function uploadDraft(attemptId: string): Promise<void> {
  const draft = readDrafts(attemptId).decision;
  if (!draft || !isOnline()) return;
  try {
    await attempts.saveProgress(attemptId, { draft });
  } catch {
    return;
  }
  amendAttempt(attemptId, (attempt) => ({ ...attempt, draft }));
  if (readDrafts(attemptId).decision === draft) keepDraft(attemptId, { decision: undefined });
}
