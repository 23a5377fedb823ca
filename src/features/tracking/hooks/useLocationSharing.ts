import {useMutation, useQuery} from '@tanstack/react-query';
import {
  getLocationSharingOptions,
  shareLocationMutation,
} from '../../../services/api';
import {useErrorMessage} from '../../../shared/hooks/useErrorMessage';
import {useToast} from '../../../shared/hooks/useToast';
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
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return useMutation({
    ...shareLocationMutation(),
    onError: error => showToast(getErrorMessage(error), 'error'),
    meta: {invalidates: ['locations']},
  });
}
