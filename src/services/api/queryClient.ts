import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';
import {getErrorStatus, isClientError, isTimeoutError} from './errors';
import {invalidateTags, type ApiTag} from './invalidation';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {invalidates?: readonly ApiTag[]};
  }
}

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

const MAX_RETRY_COUNT = 1;
const RETRY_DELAY_MS = 500;

function shouldRetry(failureCount: number, error: unknown): boolean {
  return (
    failureCount < MAX_RETRY_COUNT &&
    !isClientError(error) &&
    !isTimeoutError(error)
  );
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        retry: shouldRetry,
        retryDelay: RETRY_DELAY_MS,
      },
      // Offline, a mutation fails. Queued, it could book or pay long after the user left.
      mutations: {networkMode: 'always'},
    },
    queryCache: new QueryCache({
      // A refused record must not reappear when a later refetch fails for another reason.
      onError(error, query) {
        const status = getErrorStatus(error);
        if (status === 403 || status === 404) {
          query.setState({data: undefined});
        }
      },
    }),
    mutationCache: new MutationCache({
      // Also after a failure: a refusal implies stale data, and a call that timed out can have committed.
      onSettled(_data, _error, _variables, _context, mutation) {
        invalidateTags(queryClient, mutation.meta?.invalidates ?? []);
      },
    }),
  });
  return queryClient;
}
