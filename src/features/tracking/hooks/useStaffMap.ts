import {useIsFocused} from '@react-navigation/native';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {
  buildMapJobs,
  filterMapJobs,
  type MapFilter,
} from '../utils/staffMap.utils';
import {useEngineerLocations} from './useLocations';
import {useMapJobs} from './useMapJobs';

/** Returns the jobs that match `filter`, each with its engineer's position. */
export function useStaffMap(filter: MapFilter) {
  const {currentDate} = useFirmConfig();
  // The tab stays mounted behind other screens, where following every event would be wasted.
  const isFocused = useIsFocused();
  const query = useMapJobs(isFocused);
  const locations = useEngineerLocations(isFocused);
  const serviceRequests = query.data?.pages.flatMap(page => page.items) ?? [];

  return {
    query,
    jobs: filterMapJobs(
      buildMapJobs(serviceRequests, locations, currentDate),
      filter,
    ),
  };
}
