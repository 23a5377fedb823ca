import {useState} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {createIdempotencyKey} from '../../../services/api';
import {
  BackHeader,
  Button,
  FormTextField,
  Note,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useFormCompletion} from '../../../shared/hooks/useFormCompletion';
import type {ScreenProps} from '../../../shared/navigation';
import {ChargeLineCard} from '../components/ChargeLineCard';
import {ChargeTotalRow} from '../components/ChargeTotalRow';
import {
  EMPTY_LINE,
  MAX_LINE_COUNT,
  MAX_NOTE_LENGTH,
  useChargeForm,
} from '../hooks/useChargeForm';
import {useProposeCharge} from '../hooks/useExtraCharges';

export function ProposeChargeScreen({route}: ScreenProps<'ProposeCharge'>) {
  const {requestId, hasCustomerAccount} = route.params;
  const {t} = useTranslation();
  const mutation = useProposeCharge();
  const [idempotencyKey] = useState(createIdempotencyKey);
  const {control, handleSubmit, formState} = useChargeForm();
  const {
    fields: lines,
    append,
    remove,
  } = useFieldArray({control, name: 'lines'});
  const completeForm = useFormCompletion(formState.isDirty);
  const recipient = hasCustomerAccount ? 'appUser' : 'caller';

  const handlePropose = handleSubmit(body =>
    mutation.mutate(
      {
        path: {id: requestId},
        headers: {'Idempotency-Key': idempotencyKey},
        body,
      },
      {
        onSuccess: () =>
          completeForm(t(`extraCharges.propose.${recipient}.done`)),
      },
    ),
  );

  return (
    <Screen
      header={<BackHeader title={t('extraCharges.title')} />}
      footer={
        <>
          <ChargeTotalRow control={control} />
          <SubmitButton
            label={t(`extraCharges.propose.${recipient}.submit`)}
            onPress={handlePropose}
            isLoading={mutation.isPending}
            error={mutation.error}
          />
        </>
      }>
      {lines.map((line, index) => (
        <ChargeLineCard
          key={line.id}
          control={control}
          index={index}
          onRemove={lines.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {lines.length < MAX_LINE_COUNT && (
        <Button
          variant="tinted"
          icon="add"
          label={t('extraCharges.propose.addItem')}
          onPress={() => append(EMPTY_LINE)}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('extraCharges.propose.note')}
        placeholder={t('extraCharges.propose.notePlaceholder')}
        characterLimit={MAX_NOTE_LENGTH}
        isOptional
        multiline
      />
      <Note
        icon="information-circle-outline"
        text={t(`extraCharges.propose.${recipient}.hint`)}
      />
    </Screen>
  );
}
