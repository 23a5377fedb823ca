import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PropertyRead} from '../../../services/api';
import {Notice, Screen, SubmitButton} from '../../../shared/components';
import {useFormCompletion} from '../../../shared/hooks/useFormCompletion';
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
  const saveMutation = useSaveProperty(property?.id);
  const {control, handleSubmit, formState} = usePropertyForm(property);
  const completeForm = useFormCompletion(formState.isDirty);
  const {errors} = formState;
  // An invalid text field scrolls into view by taking focus, which the map cannot do.
  const isOnlyPinInvalid = 'pin' in errors && Object.keys(errors).length === 1;

  function handleSaved({id}: PropertyRead) {
    completeForm(t('properties.property.saved'), () => onSaved(id));
  }

  const handleSave = handleSubmit(({pin, ...values}) =>
    saveMutation.mutate({...values, ...pin, ownerId}, {onSuccess: handleSaved}),
  );

  return (
    <Screen
      header={header}
      footer={
        <>
          {isOnlyPinInvalid && (
            <Notice tone="danger" message={t('properties.pin.missing')} />
          )}
          <SubmitButton
            label={t('common.save')}
            isLoading={saveMutation.isPending}
            error={saveMutation.error}
            onPress={handleSave}
          />
        </>
      }>
      <PropertyFields control={control} />
    </Screen>
  );
}
