import {useQuery} from '@tanstack/react-query';
import {getRequestOptions} from '../../../services/api';

export function useServiceRequest(requestId: string) {
  return useQuery(getRequestOptions({path: {id: requestId}}));
}
