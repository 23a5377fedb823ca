import {useQuery} from '@tanstack/react-query';
import {
  getBoardSummaryOptions,
  listDispatchJobsInfiniteOptions,
  type ListDispatchJobsData,
} from '../../../services/api';
import {usePaginatedQuery} from '../../../shared/hooks/usePaginatedQuery';

// A live event refetches every loaded page, so a long day takes few, large pages.
const PAGE_SIZE = 50;

export function useBoardSummary(date: string | undefined) {
  return useQuery(getBoardSummaryOptions({query: {date}}));
}

export function useDispatchJobs(filters: ListDispatchJobsData['query']) {
  return usePaginatedQuery(
    listDispatchJobsInfiniteOptions({query: {...filters, limit: PAGE_SIZE}}),
  );
}
