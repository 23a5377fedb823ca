import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  createRequestMutation,
  getRequestOptions,
  getRequestQueryKey,
} from '../../../services/api';

export function useServiceRequest(requestId: string) {
  return useQuery(getRequestOptions({path: {id: requestId}}));
}

export function useCreateRequest() {
  const queryClient = useQueryClient();
  return useMutation({
    ...createRequestMutation(),
    onSuccess: serviceRequest =>
      queryClient.setQueryData(
        getRequestQueryKey({path: {id: serviceRequest.id}}),
        serviceRequest,
      ),
    meta: {
      invalidates: [
        'contracts',
        'customers',
        'dispatch',
        'properties',
        'requests',
        'service-types',
        'slots',
      ],
    },
  });
}
