import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PropertyRead} from '../../../services/api';
import {Screen, SubmitButton} from '../../../shared/components';
import {useFormCompletion} from '../../../shared/hooks/useFormCompletion';
import {useToast} from '../../../shared/hooks/useToast';
import {useSaveProperty} from '../hooks/useProperties';
import {usePropertyForm} from '../hooks/usePropertyForm';
import {PropertyFields} from './PropertyFields';

interface PropertyFormProps {
  header: ReactNode;
  property?: PropertyRead;
  ownerId?: string;
  onSaved: (propertyId: string) => void;
}

export function PropertyForm({
  header,
  property,
  ownerId,
  onSaved,
}: PropertyFormProps) {
  const {t} = useTranslation();
  const showToast = useToast();
  const save = useSaveProperty(property?.id);
  const {control, handleSubmit, formState} = usePropertyForm(property);
  const completeForm = useFormCompletion(formState.isDirty);

  function handleSaved({id}: PropertyRead) {
    completeForm(t('properties.property.saved'), () => onSaved(id));
  }

  const handleSave = handleSubmit(
    ({pin, ...values}) =>
      save.mutate({...values, ...pin, ownerId}, {onSuccess: handleSaved}),
    // The map cannot take focus, so its error can be scrolled out of view.
    errors => errors.pin && showToast(t('properties.pin.missing'), 'error'),
  );

  return (
    <Screen
      header={header}
      footer={
        <SubmitButton
          label={t('common.save')}
          isLoading={save.isPending}
          error={save.error}
          onPress={handleSave}
        />
      }>
      <PropertyFields control={control} />
    </Screen>
  );
}
