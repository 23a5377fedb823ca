import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createIdempotencyKey, type CustomerRead} from '../../../services/api';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useToast} from '../../../shared/hooks/useToast';
import type {ScreenProps} from '../../../shared/navigation';
import {useCurrentUser} from '../../auth';
import {CustomerForm} from '../components/CustomerForm';
import {useCustomerForm} from '../hooks/useCustomerForm';
import {useCreateCustomer} from '../hooks/useCustomers';
import {resolveNextRoute} from '../utils/nextRoute.utils';

// A search that contains one of these is a phone number, a reference or an email.
const NON_NAME_CHARACTERS = /[\d@]/;

export function NewCustomerScreen({
  route,
  navigation,
}: ScreenProps<'NewCustomer'>) {
  const {t} = useTranslation();
  const {search, nextRoute} = route.params;
  const {parsePhone} = useFormatters();
  const showToast = useToast();
  const mutation = useCreateCustomer();
  const [idempotencyKey] = useState(createIdempotencyKey);
  const form = useCustomerForm({
    name: NON_NAME_CHARACTERS.test(search) ? '' : search,
    phone: parsePhone(search) ?? '',
    locale: useCurrentUser().locale,
  });

  function continueWithCustomer(customer: CustomerRead) {
    form.disableDiscardGuard();
    navigation.replace(resolveNextRoute(customer, nextRoute), {
      customerId: customer.id,
    });
  }

  function handleSaved(customer: CustomerRead) {
    showToast(t('customers.form.saved'));
    continueWithCustomer(customer);
  }

  const handleSave = form.handleSubmit(body =>
    mutation.mutate(
      {body, headers: {'Idempotency-Key': idempotencyKey}},
      {onSuccess: handleSaved},
    ),
  );

  return (
    <CustomerForm
      title={t('customers.form.newTitle')}
      form={form}
      mutation={mutation}
      onSave={handleSave}
      onOpenDuplicate={continueWithCustomer}
    />
  );
}
