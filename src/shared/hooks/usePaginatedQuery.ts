import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface CursorPage {
  nextCursor: string | null;
}

/** Runs the generated `…InfiniteOptions` of a route that returns `{items, nextCursor}`. */
export function usePaginatedQuery<
  Page extends CursorPage,
  Failure,
  Key extends QueryKey,
  PageParam,
>(
  options: Omit<
    UseInfiniteQueryOptions<Page, Failure, InfiniteData<Page>, Key, PageParam>,
    'select'
  >,
): UseInfiniteQueryResult<InfiniteData<Page>, Failure> {
  // A generated page parameter is either a cursor or an object of overrides.
  return useInfiniteQuery({
    ...options,
    initialPageParam: {} as PageParam,
    getNextPageParam: page => page.nextCursor as PageParam | null,
  });
}
