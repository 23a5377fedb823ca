import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {UnitRead} from '../../../services/api';
import {Screen, SubmitButton} from '../../../shared/components';
import {useFormCompletion} from '../../../shared/hooks/useFormCompletion';
import {useUnitForm} from '../hooks/useUnitForm';
import {useSaveUnit} from '../hooks/useUnits';
import {UnitFields} from './UnitFields';

interface UnitFormProps {
  header: ReactNode;
  propertyId: string;
  unit?: UnitRead;
  onSaved: (unitId: string) => void;
}

export function UnitForm({header, propertyId, unit, onSaved}: UnitFormProps) {
  const {t} = useTranslation();
  const saveMutation = useSaveUnit(unit?.id);
  const {control, handleSubmit, formState} = useUnitForm(unit);
  const completeForm = useFormCompletion(formState.isDirty);

  function handleSaved({id}: UnitRead) {
    completeForm(t('properties.unit.saved'), () => onSaved(id));
  }

  return (
    <Screen
      header={header}
      footer={
        <SubmitButton
          label={t('common.save')}
          isLoading={saveMutation.isPending}
          error={saveMutation.error}
          onPress={handleSubmit(values =>
            saveMutation.mutate(
              {...values, propertyId},
              {onSuccess: handleSaved},
            ),
          )}
        />
      }>
      <UnitFields control={control} />
    </Screen>
  );
}
