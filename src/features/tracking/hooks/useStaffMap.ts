import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {listMapJobs, listMapJobsQueryKey} from '../../../services/api';
import {useAllPagesQuery} from '../../../shared/hooks/useAllPagesQuery';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {
  buildMapJobs,
  filterMapJobs,
  type MapFilter,
  type MapJob,
} from '../utils/staffMap.utils';
import {useEngineerLocations} from './useLocations';

/** Returns the jobs that match `filter`, each with its engineer's position. */
export function useStaffMap(filter: MapFilter) {
  const {currentDate} = useFirmConfig();
  // The tab stays mounted behind other screens, where following every event would be wasted.
  const isFocused = useIsFocused();
  const query = useAllPagesQuery({
    queryKey: listMapJobsQueryKey(),
    fetchPage: cursor => listMapJobs({query: {cursor}}),
    enabled: isFocused,
  });
  const locations = useEngineerLocations(isFocused);
  // Each position renders the map again, and grouping the pins is quadratic.
  const allJobs = useMemo(
    () => buildMapJobs(query.data ?? [], currentDate),
    [query.data, currentDate],
  );
  const jobs: MapJob[] = filterMapJobs(allJobs, filter).map(job => ({
    ...job,
    engineerLocation: locations.find(({requestId}) => requestId === job.id),
  }));

  return {query, jobs};
}
