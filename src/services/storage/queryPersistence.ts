import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {DehydratedState, InfiniteData, Query} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import {APP_VERSION} from '../../config/app';
import {CACHE_MAX_AGE_MS, hasAnyTag, isClientError} from '../api';
import type {KeyValueStorage} from '../platform';

type PersistedQuery = DehydratedState['queries'][number];

export const QUERY_CACHE_KEY = 'queries';

// The cache is one storage item, which is parsed at startup and rewritten after each response.
const MAX_QUERY_COUNT = 150;
const MAX_PAGE_COUNT = 3;

function shouldDehydrateQuery({queryKey, state}: Query): boolean {
  return (
    state.data !== undefined &&
    !isClientError(state.error) &&
    !hasAnyTag(queryKey, ['locations'])
  );
}

/** The app cannot start offline without `config` and `me`; the other queries rank by recency. */
function getPriority({queryKey, state}: PersistedQuery): number {
  return hasAnyTag(queryKey, ['config', 'me'])
    ? Number.MAX_SAFE_INTEGER
    : state.dataUpdatedAt;
}

function truncatePages({
  pages,
  pageParams,
}: InfiniteData<unknown>): InfiniteData<unknown> {
  return {
    pages: pages.slice(0, MAX_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

function compactQuery({state, ...query}: PersistedQuery): PersistedQuery {
  const data =
    query.queryType === 'infinite'
      ? truncatePages(state.data as InfiniteData<unknown>)
      : state.data;
  // A serialized Axios error contains the bearer token.
  return {
    ...query,
    state: {
      ...state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries
    .map(compactQuery)
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, MAX_QUERY_COUNT);
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}

export function createPersistOptions(
  storage: KeyValueStorage | undefined,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_KEY,
      serialize: serializeClient,
    }),
    // Responses cached by another release can lack fields that this one reads.
    buster: APP_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {shouldDehydrateQuery},
  };
}
