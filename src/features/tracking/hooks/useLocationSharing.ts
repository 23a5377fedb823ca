import {useMutation, useQuery} from '@tanstack/react-query';
import {
  getLocationSharingOptions,
  shareLocationMutation,
} from '../../../services/api';
import {useErrorToast} from '../../../shared/hooks/useErrorToast';
import {useCurrentUser} from '../../auth';

/** Reads the one job for which the server accepts this engineer's positions. */
export function useLocationSharing() {
  const {role} = useCurrentUser();
  return useQuery({
    ...getLocationSharingOptions(),
    enabled: role === 'engineer',
  });
}

export function useSharedRequestId(): string | undefined {
  return useLocationSharing().data?.job?.requestId;
}

export function useShareLocation() {
  const showErrorToast = useErrorToast();

  return useMutation({
    ...shareLocationMutation(),
    onError: showErrorToast,
    meta: {invalidates: ['locations']},
  });
}
