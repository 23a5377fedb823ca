import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import type {CustomerCreate} from '../../../services/api';
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useProfileForm} from '../../auth';
import {useCustomersWithPhone} from './useCustomers';

export type CustomerFormState = ReturnType<typeof useCustomerForm>;

/** `customer` has an `id` when it is being edited. */
export function useCustomerForm(
  customer: Required<CustomerCreate> & {id?: string},
) {
  const {parsePhone} = useFormatters();
  const {control, handleSubmit, formState} = useProfileForm(customer);
  const [locale, setLocale] = useState(customer.locale);
  const disableDiscardGuard = useDiscardGuard(
    formState.isDirty || locale !== customer.locale,
  );
  const phoneQuery = useCustomersWithPhone(
    parsePhone(useWatch({control, name: 'phone'})),
  );

  return {
    control,
    locale,
    setLocale,
    disableDiscardGuard,
    duplicates: phoneQuery.data?.filter(({id}) => id !== customer.id) ?? [],
    isLoadingDuplicates: phoneQuery.isLoading,
    handleSubmit: (onValid: (values: CustomerCreate) => void) =>
      handleSubmit(values => onValid({...values, locale})),
  };
}
