import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  addTimeOffMutation,
  listTimeOff,
  listTimeOffQueryKey,
  reduceCapacityMutation,
  removeTimeOffMutation,
} from '../../../services/api';
import {useAllPagesQuery} from '../../../shared/hooks/useAllPagesQuery';
import {useErrorToast} from '../../../shared/hooks/useErrorToast';
import {useToast} from '../../../shared/hooks/useToast';

const PAGE_SIZE = 200;

/** Reads every page, because a page boundary could split an absence. */
export function useTimeOff() {
  return useAllPagesQuery({
    queryKey: listTimeOffQueryKey(),
    fetchPage: cursor => listTimeOff({query: {cursor, limit: PAGE_SIZE}}),
  });
}

export function useAddTimeOff() {
  return useMutation({
    ...addTimeOffMutation(),
    meta: {invalidates: ['dispatch']},
  });
}

/** These mutations start from a dialog, so a toast reports their result. */
function useCapacityMutationOptions(successMessage: string) {
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return {
    meta: {invalidates: ['dispatch', 'slots'] as const},
    onSuccess: () => showToast(successMessage),
    onError: showErrorToast,
  };
}

export function useReduceCapacity() {
  const {t} = useTranslation();
  return useMutation({
    ...reduceCapacityMutation(),
    ...useCapacityMutationOptions(t('staff.capacity.reduced')),
  });
}

export function useRemoveTimeOff() {
  const {t} = useTranslation();
  return useMutation({
    ...removeTimeOffMutation(),
    ...useCapacityMutationOptions(t('staff.removal.removed')),
  });
}
