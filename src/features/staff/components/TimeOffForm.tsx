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
  FormDateField,
  FormSelectField,
  Notice,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useFormCompletion} from '../../../shared/hooks/useFormCompletion';
import {useAddTimeOff, useCapacityReductionOffer} from '../hooks/useTimeOff';
import {useTimeOffForm} from '../hooks/useTimeOffForm';

interface TimeOffFormProps {
  engineers: EngineerRead[];
  header: ReactNode;
}

export function TimeOffForm({engineers, header}: TimeOffFormProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {control, ...form} = useTimeOffForm();
  const completeForm = useFormCompletion(form.isDirty);
  const {mutate, isPending, error} = useAddTimeOff();
  const offerReduction = useCapacityReductionOffer();

  function handleSaved(period: TimeOffPeriod, days: TimeOffRead[]) {
    completeForm(t('staff.timeOff.added'), async () => {
      if (days.some(day => day.canReduceCapacity)) {
        await offerReduction(period, days[0].engineerName);
      }
      navigation.goBack();
    });
  }

  const handleSave = form.handleSubmit(period =>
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
      <FormDateField
        control={control}
        name="fromDate"
        label={t('staff.timeOff.firstDay')}
        {...form.fromDateRange}
      />
      <FormDateField
        control={control}
        name="toDate"
        label={t('staff.timeOff.lastDay')}
        {...form.toDateRange}
      />
      <Notice message={t('staff.timeOff.explanation')} />
    </Screen>
  );
}
