import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PageFetcher<Item> = (cursor?: string) => Promise<{data: Page<Item>}>;

interface AllPagesQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: PageFetcher<Item>;
  enabled?: boolean;
}

// The result keeps the shape of a page, because the generated options cache one under the same key.
async function fetchAllPages<Item>(
  fetchPage: PageFetcher<Item>,
): Promise<Page<Item>> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const {data} = await fetchPage(cursor);
    items.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return {items, nextCursor: null};
}

/** Reads a bounded list whole, for a picker that cannot load more on scroll. */
export function useAllPagesQuery<Item>({
  fetchPage,
  ...queryOptions
}: AllPagesQueryOptions<Item>): UseQueryResult<Item[]> {
  return useQuery({
    ...queryOptions,
    queryFn: () => fetchAllPages(fetchPage),
    select: page => page.items,
  });
}
