import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {
  getJobCountsOptions,
  listOpenJobsInfiniteOptions,
} from '../../../services/api';
import {usePaginatedQuery} from '../../../shared/hooks/usePaginatedQuery';

// The first page must reach past tomorrow, because it fills the offline cache.
const PAGE_SIZE = 50;

export type OpenJobs = ReturnType<typeof useOpenJobs>;

export function useOpenJobs() {
  const query = usePaginatedQuery(
    listOpenJobsInfiniteOptions({query: {limit: PAGE_SIZE}}),
  );
  const jobs = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  return {query, jobs};
}

export function useJobCounts() {
  return useQuery(getJobCountsOptions());
}
