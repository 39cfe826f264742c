import { QueryClient } from '@tanstack/react-query';
import { toFailure } from '../services/failure';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: Infinity,
      // By default only fields already read cause a render, and a deferred screen reads them late.
      notifyOnChangeProps: ['data', 'error', 'fetchStatus'],
      // A retry waits for the connection, so a call that found none resumes when it returns.
      retry: (failures, error) => toFailure(error).kind === 'offline' && failures < 3,
    },
    // A write fails at once when offline, so that nothing irreversible happens later, unseen.
    mutations: { networkMode: 'always' },
  },
});
