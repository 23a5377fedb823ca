import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {
  getBoardSummaryOptions,
  listDispatchJobsInfiniteOptions,
  type ListDispatchJobsData,
} from '../../../services/api';
import {usePaginatedQuery} from '../../../shared/hooks/usePaginatedQuery';

// A live event refetches every loaded page, so a long day takes few, large pages.
const PAGE_SIZE = 50;

/** Only `counts` depends on `date`, so the queues stay in view while another date loads. */
export function useBoardSummary(date: string | undefined) {
  return useQuery({
    ...getBoardSummaryOptions({query: {date}}),
    placeholderData: keepPreviousData,
  });
}

export function useDispatchJobs(filters: ListDispatchJobsData['query']) {
  return usePaginatedQuery(
    listDispatchJobsInfiniteOptions({query: {...filters, limit: PAGE_SIZE}}),
  );
}
