import {useMutation, useQueryClient} from '@tanstack/react-query';
import {
  changeRequestStatusMutation,
  dismissFollowUpMutation,
  getRequestOptions,
  listRequestsInfiniteOptions,
  rateRequestMutation,
  reassignRequestMutation,
  rescheduleRequestMutation,
  type ApiTag,
  type ListRequestsData,
  type ServiceRequestDetail,
} from '../../../services/api';
import {usePaginatedQuery} from '../../../shared/hooks/usePaginatedQuery';

export type ServiceRequestFilters = ListRequestsData['query'];

interface MutationCallbacks {
  /** Runs even when a live event has already unmounted the caller. */
  onSuccess?: (serviceRequest: ServiceRequestDetail) => void;
}

const AFFECTED_TAGS: readonly ApiTag[] = [
  'contracts',
  'customers',
  'dispatch',
  'extra-charges',
  'locations',
  'payments',
  'requests',
  'slots',
];

/** The options of a mutation whose response is the changed request. */
function useDetailMutationOptions({onSuccess}: MutationCallbacks = {}) {
  const queryClient = useQueryClient();

  return {
    meta: {invalidates: AFFECTED_TAGS},
    onSuccess(serviceRequest: ServiceRequestDetail) {
      const {queryKey} = getRequestOptions({path: {id: serviceRequest.id}});
      queryClient.setQueryData(queryKey, serviceRequest);
      onSuccess?.(serviceRequest);
    },
  };
}

function usePatchCachedDetail() {
  const queryClient = useQueryClient();

  return (id: string, fields: Partial<ServiceRequestDetail>) => {
    queryClient.setQueryData(
      getRequestOptions({path: {id}}).queryKey,
      cached => cached && {...cached, ...fields},
    );
  };
}

export function useServiceRequests(filters?: ServiceRequestFilters) {
  return usePaginatedQuery(listRequestsInfiniteOptions({query: filters}));
}

export function useChangeStatus(callbacks?: MutationCallbacks) {
  const options = useDetailMutationOptions(callbacks);
  return useMutation({...changeRequestStatusMutation(), ...options});
}

export function useRescheduleRequest(callbacks?: MutationCallbacks) {
  const options = useDetailMutationOptions(callbacks);
  return useMutation({...rescheduleRequestMutation(), ...options});
}

export function useReassignRequest(callbacks?: MutationCallbacks) {
  const options = useDetailMutationOptions(callbacks);
  return useMutation({...reassignRequestMutation(), ...options});
}

export function useRateRequest() {
  const patchCachedDetail = usePatchCachedDetail();

  return useMutation({
    ...rateRequestMutation(),
    meta: {invalidates: ['requests']},
    onSuccess: (_data, {path, body}) =>
      patchCachedDetail(path.id, {
        rating: body.rating,
        ratingComment: body.comment ?? null,
      }),
  });
}

export function useDismissFollowUp({onSuccess}: {onSuccess: () => void}) {
  const patchCachedDetail = usePatchCachedDetail();

  return useMutation({
    ...dismissFollowUpMutation(),
    meta: {invalidates: ['dispatch', 'requests']},
    onSuccess(_data, {path}) {
      patchCachedDetail(path.id, {needsFollowUp: false});
      onSuccess();
    },
  });
}
