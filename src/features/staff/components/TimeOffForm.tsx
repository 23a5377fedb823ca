import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  EngineerRead,
  TimeOffPeriod,
  TimeOffRead,
} from '../../../services/api';
import {
  Avatar,
  FormSelectField,
  Note,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useFormCompletion} from '../../../shared/hooks/useFormCompletion';
import {useCapacityReductionOffer} from '../hooks/useCapacityReductionOffer';
import {useAddTimeOff} from '../hooks/useTimeOff';
import {useTimeOffForm} from '../hooks/useTimeOffForm';
import {TimeOffDatesField} from './TimeOffDatesField';

interface TimeOffFormProps {
  engineers: EngineerRead[];
  header: ReactNode;
}

export function TimeOffForm({engineers, header}: TimeOffFormProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {control, handleSubmit, formState} = useTimeOffForm();
  const completeForm = useFormCompletion(formState.isDirty);
  const {mutate, isPending, error} = useAddTimeOff();
  const {offerReduction} = useCapacityReductionOffer();

  function handleSaved(period: TimeOffPeriod, days: TimeOffRead[]) {
    completeForm(t('staff.timeOff.added'), async () => {
      if (days.some(day => day.canReduceCapacity)) {
        await offerReduction(period, days[0].engineerName);
      }
      navigation.goBack();
    });
  }

  const handleSave = handleSubmit(period =>
    mutate(
      {body: period},
      {onSuccess: page => handleSaved(period, page.items)},
    ),
  );

  return (
    <Screen
      header={header}
      footer={
        <SubmitButton
          label={t('common.save')}
          onPress={handleSave}
          isLoading={isPending}
          error={error}
        />
      }>
      <FormSelectField
        control={control}
        name="engineerId"
        label={t('staff.roles.engineer.name')}
        options={engineers.map(({id, name}) => ({
          value: id,
          label: name,
          leading: <Avatar name={name} />,
        }))}
      />
      <TimeOffDatesField control={control} />
      <Note
        icon="information-circle-outline"
        text={t('staff.timeOff.explanation')}
      />
    </Screen>
  );
}
