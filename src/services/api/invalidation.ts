import type {Query, QueryClient, QueryKey} from '@tanstack/react-query';

/** The server's route tags, which the generated query keys contain. */
export const API_TAGS = [
  'account-deletion',
  'config',
  'contracts',
  'customers',
  'dispatch',
  'extra-charges',
  'locations',
  'me',
  'notifications',
  'payments',
  'properties',
  'reports',
  'requests',
  'service-types',
  'slots',
  'users',
] as const;

export type ApiTag = (typeof API_TAGS)[number];

export function hasAnyTag(
  queryKey: QueryKey,
  tags: readonly ApiTag[],
): boolean {
  const [{tags: keyTags = []}] = queryKey as [{tags?: ApiTag[]}];
  return keyTags.some(tag => tags.includes(tag));
}

/** Refetches the mounted queries that have one of `tags`, and marks the others as stale. */
export async function invalidateTags(
  queryClient: QueryClient,
  tags: readonly ApiTag[],
): Promise<void> {
  const predicate = (query: Query) => hasAnyTag(query.queryKey, tags);
  // React Query does not restart a first fetch, whose response can predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({predicate, fetchStatus: 'fetching'})
    .filter(query => query.state.data === undefined);

  await queryClient.invalidateQueries({predicate});
  await queryClient.invalidateQueries({
    predicate: query =>
      loadingQueries.includes(query) && query.state.status === 'success',
  });
}
