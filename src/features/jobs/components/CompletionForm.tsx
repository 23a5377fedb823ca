import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  FormTextField,
  Note,
  Screen,
  SectionHeader,
  SubmitButton,
} from '../../../shared/components';
import {PhotoPickerField} from '../../photos';
import {
  MAX_WORK_NOTES_LENGTH,
  useCompletionForm,
} from '../hooks/useCompletionForm';
import type {JobProps} from '../jobs.types';
import {OutcomeField} from './OutcomeField';
import {UnsettledChargesNotice} from './UnsettledChargesNotice';

export function CompletionForm({job}: JobProps) {
  const {t} = useTranslation();
  const {control, uploads, submitCompletion, isPending, error} =
    useCompletionForm(job.id);
  const {field: outcomeField} = useController({control, name: 'outcome'});

  return (
    <Screen
      header={
        <BackHeader
          title={t('jobs.completion.title')}
          caption={job.reference}
        />
      }
      footer={
        <SubmitButton
          icon="checkmark-circle"
          label={t(
            uploads.isReady
              ? 'jobs.completion.submit'
              : 'jobs.completion.waitingForPhotos',
          )}
          offlineMessage={t('jobs.completion.offline')}
          isDisabled={!uploads.isReady}
          isLoading={isPending}
          error={error}
          onPress={submitCompletion}
        />
      }>
      <UnsettledChargesNotice job={job} />
      <OutcomeField
        value={outcomeField.value}
        onChange={outcomeField.onChange}
      />
      <SectionHeader title={t('jobs.completion.workNotes')} />
      <FormTextField
        control={control}
        name="workNotes"
        label={t('jobs.completion.workNotes')}
        isLabelHidden
        placeholder={t('jobs.completion.workNotesPlaceholder')}
        hint={t('jobs.completion.workNotesHint')}
        multiline
        characterLimit={MAX_WORK_NOTES_LENGTH}
      />
      <PhotoPickerField
        uploads={uploads}
        title={t('jobs.completion.photos')}
        hint={t('jobs.completion.photosHint')}
      />
      <Note icon="save-outline" text={t('jobs.completion.draftSaved')} />
    </Screen>
  );
}
