import {useMutation, useQueryClient} from '@tanstack/react-query';
import {
  getMeQueryKey,
  updateMeMutation,
  withdrawDeletionMutation,
} from '../../../services/api';

export function useUpdateProfile() {
  const queryClient = useQueryClient();

  return useMutation({
    ...updateMeMutation(),
    onSuccess: user => queryClient.setQueryData(getMeQueryKey(), user),
    meta: {invalidates: ['me', 'users', 'notifications']},
  });
}

export function useWithdrawDeletion({onSuccess}: {onSuccess: () => void}) {
  return useMutation({
    ...withdrawDeletionMutation(),
    onSuccess,
    meta: {invalidates: ['me']},
  });
}
