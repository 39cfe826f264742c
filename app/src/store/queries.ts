import type {
  Attempt,
  Briefing,
  Catalogue,
  Comparison,
  DiagnosisSuggestions,
  HistoryPage,
  HistoryQuery,
  Insights,
  Library,
  Scorecard,
  ServerInfo,
} from '@bedside/contract';
import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { getServerInfo } from '../services/accounts';
import { getAttempt } from '../services/attempts';
import { getBriefing, getCatalogue, getLibrary, suggestDiagnoses } from '../services/cases';
import { getComparison, getHistory, getInsights, getScorecard } from '../services/history';
import { isAwaitingScore, isSettled } from '../utils/attempt';

const MINUTE_MS = 60_000;
const HISTORY_PAGE_SIZE = 50;
const SCORE_POLL_MS = { committed: 700, retrying: 4000 };

/** Searches are neither written to the device nor kept for long. */
const FLEETING = { gcTime: MINUTE_MS, meta: { fleeting: true } };

type Options<Data> = ReturnType<typeof queryOptions<Data>>;
const historyOptions = infiniteQueryOptions<
  HistoryPage,
  Error,
  InfiniteData<HistoryPage>,
  QueryKey,
  string
>;

export type HistoryFilter = Pick<HistoryQuery, 'specialty' | 'q'> & {
  status: 'finished' | 'abandoned';
};

export const ALL_FINISHED: HistoryFilter = { status: 'finished' };

export const queries = {
  serverInfo: queryOptions<ServerInfo>({ queryKey: ['server'], queryFn: getServerInfo }),

  library: queryOptions<Library>({ queryKey: ['library'], queryFn: getLibrary }),

  catalogue: queryOptions<Catalogue>({
    queryKey: ['catalogue'],
    queryFn: getCatalogue,
    staleTime: 10 * MINUTE_MS,
  }),

  insights: queryOptions<Insights>({ queryKey: ['insights'], queryFn: getInsights }),

  briefing: (caseId: string): Options<Briefing> =>
    queryOptions<Briefing>({ queryKey: ['briefing', caseId], queryFn: () => getBriefing(caseId) }),

  attempt: (attemptId: string): Options<Attempt> =>
    queryOptions<Attempt>({
      queryKey: ['attempt', attemptId],
      queryFn: () => getAttempt(attemptId),
      staleTime: ({ state }) => (state.data && isSettled(state.data.status) ? Infinity : 0),
    }),

  scorecard: (attemptId: string): Options<Scorecard> =>
    queryOptions<Scorecard>({
      queryKey: ['scorecard', attemptId],
      queryFn: () => getScorecard(attemptId),
      staleTime: ({ state }) => (state.data && isSettled(state.data.status) ? Infinity : 0),
      refetchInterval: ({ state: { data } }) =>
        data && isAwaitingScore(data.status)
          ? SCORE_POLL_MS[data.status === 'committed' ? 'committed' : 'retrying']
          : false,
    }),

  comparison: (caseId: string): Options<Comparison> =>
    queryOptions<Comparison>({
      queryKey: ['comparison', caseId],
      queryFn: () => getComparison(caseId),
    }),

  history: (filter: HistoryFilter): ReturnType<typeof historyOptions> =>
    historyOptions({
      queryKey: ['history', filter],
      queryFn: ({ pageParam }): Promise<HistoryPage> =>
        getHistory({ ...filter, cursor: pageParam || undefined, limit: HISTORY_PAGE_SIZE }),
      initialPageParam: '',
      getNextPageParam: (page) => page.nextCursor,
      refetchInterval: ({ state }) =>
        state.data?.pages[0]?.attempts.some(({ status }) => isAwaitingScore(status))
          ? SCORE_POLL_MS.retrying
          : false,
      ...((filter.q || filter.specialty) && FLEETING),
    }),

  diagnoses: (words: string): Options<DiagnosisSuggestions> =>
    queryOptions<DiagnosisSuggestions>({
      queryKey: ['diagnoses', words],
      queryFn: () => suggestDiagnoses(words),
      staleTime: Infinity,
      placeholderData: keepPreviousData,
      ...FLEETING,
    }),
};
