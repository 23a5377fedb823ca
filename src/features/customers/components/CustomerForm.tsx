import {useTranslation} from 'react-i18next';
import type {CustomerRead} from '../../../services/api';
import {
  BackHeader,
  FormPhoneField,
  FormTextField,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import type {CustomerFormState} from '../hooks/useCustomerForm';
import {DuplicatesSection} from './DuplicatesSection';
import {LanguageField} from './LanguageField';

interface CustomerFormProps {
  title: string;
  form: CustomerFormState;
  mutation: {isPending: boolean; error: unknown};
  onSave: () => void;
  onOpenDuplicate: (customer: CustomerRead) => void;
}

export function CustomerForm({
  title,
  form,
  mutation,
  onSave,
  onOpenDuplicate,
}: CustomerFormProps) {
  const {t} = useTranslation();
  const hasDuplicates = form.duplicates.length > 0;

  return (
    <Screen
      header={<BackHeader title={title} />}
      footer={
        <SubmitButton
          label={t(hasDuplicates ? 'customers.form.saveAnyway' : 'common.save')}
          onPress={onSave}
          isLoading={mutation.isPending || form.isLoadingDuplicates}
          error={mutation.error}
        />
      }>
      {/* Autofill is off, because it would offer the dispatcher's own name and number. */}
      <FormTextField
        control={form.control}
        name="name"
        label={t('customers.form.name')}
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
      />
      <FormPhoneField
        control={form.control}
        name="phone"
        label={t('customers.form.phone')}
        autoComplete="off"
        returnKeyType="done"
      />
      {hasDuplicates && (
        <DuplicatesSection
          customers={form.duplicates}
          onOpen={onOpenDuplicate}
        />
      )}
      <LanguageField value={form.locale} onChange={form.setLocale} />
    </Screen>
  );
}
