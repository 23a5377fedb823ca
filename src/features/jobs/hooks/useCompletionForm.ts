import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod/v3';
import {getErrorCode, type Outcome} from '../../../services/api';
import {useDraft} from '../../../shared/hooks/useDraft';
import {useFieldSchemas} from '../../../shared/hooks/useFieldSchemas';
import {usePhotoUploads} from '../../photos';
import {useChangeStatus} from '../../requests';
import {getCompletionDraftKeys} from '../utils/draft.utils';

export const MAX_WORK_NOTES_LENGTH = 2000;

export const OUTCOMES = [
  'resolved',
  'follow_up_required',
  'no_access',
  'customer_cancelled',
] as const satisfies Outcome[];

interface CompletionValues {
  outcome: Outcome;
  workNotes: string;
}

/** The outcome, notes and photos stay in drafts until the server has accepted them. */
export function useCompletionForm(requestId: string) {
  const fields = useFieldSchemas();
  const draftKeys = getCompletionDraftKeys(requestId);
  const {draft, saveDraft, clearDraft} = useDraft<CompletionValues>(
    draftKeys.values,
  );
  const uploads = usePhotoUploads(draftKeys.photos);
  const {control, handleSubmit, subscribe} = useForm<CompletionValues>({
    resolver: zodResolver(
      z.object({
        outcome: z.enum(OUTCOMES),
        workNotes: fields.requiredText({max: MAX_WORK_NOTES_LENGTH}),
      }),
    ),
    defaultValues: draft ?? {outcome: 'resolved', workNotes: ''},
  });
  const {mutate, isPending, error} = useChangeStatus({
    onSuccess() {
      clearDraft();
      uploads.clear();
    },
  });

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => saveDraft(values),
      }),
    [subscribe, saveDraft],
  );

  function handleError(failure: unknown) {
    if (getErrorCode(failure) === 'photo_unavailable') {
      uploads.uploadAgain();
    }
  }

  const submitCompletion = handleSubmit(values =>
    mutate(
      {
        path: {id: requestId},
        body: {...values, status: 'completed', afterPhotoKeys: uploads.keys},
      },
      {onError: handleError},
    ),
  );

  return {control, uploads, submitCompletion, isPending, error};
}
