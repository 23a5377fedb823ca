import {useQuery} from '@tanstack/react-query';
import {getFirmOverviewOptions} from '../../../services/api';

export function useFirmOverview() {
  return useQuery(getFirmOverviewOptions());
}
