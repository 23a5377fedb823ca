import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  FormDateField,
  Grid,
  Notice,
  Screen,
  SectionHeader,
  SubmitButton,
} from '../../../shared/components';
import {useFormCompletion} from '../../../shared/hooks/useFormCompletion';
import {useContractForm, type ContractTerms} from '../hooks/useContractForm';
import {ContractCustomerCard} from './ContractCustomerCard';
import {ContractUnitsField} from './ContractUnitsField';
import {VisitCountFields} from './VisitCountFields';

export type CompleteForm = ReturnType<typeof useFormCompletion>;

interface ContractFormProps {
  title: string;
  submitLabel: string;
  customer: {id: string; name: string};
  initialTerms: ContractTerms;
  mutation: {isPending: boolean; error: unknown};
  onSubmit: (terms: ContractTerms, completeForm: CompleteForm) => void;
}

export function ContractForm({
  title,
  submitLabel,
  customer,
  initialTerms,
  mutation,
  onSubmit,
}: ContractFormProps) {
  const {t} = useTranslation();
  const {control, handleSubmit, formState} = useContractForm(initialTerms);
  const completeForm = useFormCompletion(formState.isDirty);
  const startDate = useWatch({control, name: 'startDate'});
  const unitsError = formState.errors.unitIds?.message;

  return (
    <Screen
      header={<BackHeader title={title} />}
      footer={
        <>
          {/* The units can span several screens, so their error stays in view here. */}
          {unitsError && <Notice tone="danger" message={unitsError} />}
          <SubmitButton
            label={submitLabel}
            error={mutation.error}
            isLoading={mutation.isPending}
            onPress={handleSubmit(terms => onSubmit(terms, completeForm))}
          />
        </>
      }>
      <ContractCustomerCard name={customer.name} />
      <ContractUnitsField control={control} ownerId={customer.id} />
      <SectionHeader title={t('contracts.form.terms')} />
      <VisitCountFields control={control} />
      <Grid columnCount={2}>
        <FormDateField
          control={control}
          name="startDate"
          label={t('contracts.form.startDate')}
        />
        <FormDateField
          control={control}
          name="endDate"
          minDate={startDate}
          label={t('contracts.form.endDate')}
          placeholder={t('contracts.form.oneYear')}
        />
      </Grid>
    </Screen>
  );
}
