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
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {useToast} from '../../../shared/hooks/useToast';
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

export function ProposeChargeScreen({
  route,
  navigation,
}: ScreenProps<'ProposeCharge'>) {
  const {requestId, hasCustomerAccount} = route.params;
  const {t} = useTranslation();
  const showToast = useToast();
  const mutation = useProposeCharge();
  const [idempotencyKey] = useState(createIdempotencyKey);
  const {control, handleSubmit, formState} = useChargeForm();
  const {
    fields: lines,
    append,
    remove,
  } = useFieldArray({control, name: 'lines'});
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const recipient = hasCustomerAccount ? 'appUser' : 'caller';

  function handleSuccess() {
    disableDiscardGuard();
    showToast(t(`extraCharges.propose.${recipient}.done`));
    navigation.goBack();
  }

  const handlePropose = handleSubmit(body =>
    mutation.mutate(
      {
        path: {id: requestId},
        headers: {'Idempotency-Key': idempotencyKey},
        body,
      },
      {onSuccess: handleSuccess},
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
