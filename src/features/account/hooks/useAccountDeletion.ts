import {useMutation} from '@tanstack/react-query';
import {
  dequeueDeletionMutation,
  listDeletionRequestsInfiniteOptions,
  processDeletionMutation,
  requestDeletion,
} from '../../../services/api';
import {usePlatformServices} from '../../../services/platform';
import {usePaginatedQuery} from '../../../shared/hooks/usePaginatedQuery';
import {useSignOut} from '../../auth';

interface MutationCallbacks {
  onSuccess: () => void;
}

export function useRequestDeletion() {
  const {identity} = usePlatformServices();
  const signOut = useSignOut();

  return useMutation({
    async mutationFn() {
      const appleAuthorizationCode =
        await identity.requestAppleAuthorizationCode();
      await requestDeletion({body: {appleAuthorizationCode}});
    },
    onSuccess: () => signOut({reason: 'deletionRequested'}),
  });
}

export function useDeletionRequests() {
  return usePaginatedQuery(listDeletionRequestsInfiniteOptions());
}

export function useProcessDeletion({onSuccess}: MutationCallbacks) {
  return useMutation({
    ...processDeletionMutation(),
    onSuccess,
    meta: {
      invalidates: [
        'account-deletion',
        'contracts',
        'customers',
        'dispatch',
        'extra-charges',
        'payments',
        'reports',
        'requests',
        'users',
      ],
    },
  });
}

export function useDequeueDeletion({onSuccess}: MutationCallbacks) {
  return useMutation({
    ...dequeueDeletionMutation(),
    onSuccess,
    meta: {invalidates: ['account-deletion', 'customers', 'users']},
  });
}
