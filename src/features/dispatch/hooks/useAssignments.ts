import {useMutation, useQuery} from '@tanstack/react-query';
import {
  applyAssignmentsMutation,
  getAssignmentProposal,
  getEngineerRankingOptions,
} from '../../../services/api';

export function useEngineerRanking(requestId: string) {
  return useQuery(getEngineerRankingOptions({path: {id: requestId}}));
}

/** The key has no tags, so live events cannot change a proposal while it is being reviewed. */
export function useAssignmentProposal(date: string) {
  return useQuery({
    queryKey: [{_id: 'assignmentProposal', date}],
    queryFn: async ({signal}) =>
      (await getAssignmentProposal({query: {date}, signal})).data,
    gcTime: 0,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
}

export function useApplyAssignments() {
  return useMutation({
    ...applyAssignmentsMutation(),
    meta: {invalidates: ['dispatch', 'requests']},
  });
}
