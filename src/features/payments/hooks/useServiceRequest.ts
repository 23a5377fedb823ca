import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  createRequestMutation,
  getRequestOptions,
  getRequestQueryKey,
} from '../../../services/api';

const CREATE_REQUEST_KEY = ['createRequest'];

export function useServiceRequest(requestId: string) {
  return useQuery(getRequestOptions({path: {id: requestId}}));
}

export function useCreateRequest() {
  const queryClient = useQueryClient();
  return useMutation({
    ...createRequestMutation(),
    mutationKey: CREATE_REQUEST_KEY,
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

export function useIsCreatingRequest(): boolean {
  return useIsMutating({mutationKey: CREATE_REQUEST_KEY}) > 0;
}
