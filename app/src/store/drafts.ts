import type { DecisionDraft } from '@bedside/contract';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { deviceStorage } from './deviceStorage';

/** What has been typed or ticked in an attempt, and is not on the server yet. */
interface Drafts {
  question?: { text: string; viaVoice: boolean };
  testIds?: string[];
  decision?: DecisionDraft;
}

export const useDrafts = create<Record<string, Drafts | undefined>>()(
  persist(() => ({}), { name: 'bedside.drafts', storage: deviceStorage(), skipHydration: true }),
);

export function useDraft<Part extends keyof Drafts>(attemptId: string, part: Part): Drafts[Part] {
  return useDrafts((all) => all[attemptId]?.[part]);
}

export function readDrafts(attemptId: string): Drafts {
  return useDrafts.getState()[attemptId] ?? {};
}

export function keepDraft(attemptId: string, change: Drafts): void {
  useDrafts.setState({ [attemptId]: { ...readDrafts(attemptId), ...change } });
}

export function dropDrafts(attemptId: string): void {
  useDrafts.setState({ [attemptId]: undefined });
}

export function clearDrafts(): void {
  useDrafts.setState({}, true);
}
