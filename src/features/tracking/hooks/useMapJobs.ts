import {useEffect} from 'react';
import {listMapJobsInfiniteOptions} from '../../../services/api';
import {usePaginatedQuery} from '../../../shared/hooks/usePaginatedQuery';

/** Loads every page, because a map has no end to scroll to. It fetches only while `isEnabled`. */
export function useMapJobs(isEnabled: boolean) {
  const query = usePaginatedQuery({
    ...listMapJobsInfiniteOptions(),
    enabled: isEnabled,
  });
  const {data, hasNextPage, isFetching, isError, fetchNextPage} = query;
  const canFetchNextPage = isEnabled && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (canFetchNextPage) {
      fetchNextPage();
    }
  }, [canFetchNextPage, data, fetchNextPage]);

  return query;
}
