import type { Comparison, HistoryPage, HistoryQuery, Insights, Scorecard } from '@bedside/contract';
import { call } from './api';
import { attemptPath } from './attempts';
import { casePath } from './cases';

export const getHistory = (params: HistoryQuery): Promise<HistoryPage> =>
  call('GET', '/attempts', { params });

export const getInsights = (): Promise<Insights> => call('GET', '/insights');

export const getScorecard = (attemptId: string): Promise<Scorecard> =>
  call('GET', `${attemptPath(attemptId)}/scorecard`);

export const getComparison = (caseId: string): Promise<Comparison> =>
  call('GET', `${casePath(caseId)}/comparison`);
