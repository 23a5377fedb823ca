import {useTranslation} from 'react-i18next';
import type {CustomerRead} from '../../../services/api';
import {
  BackHeader,
  ContentSkeleton,
  QueryScreen,
} from '../../../shared/components';
import {useToast} from '../../../shared/hooks/useToast';
import {useStackNavigation, type ScreenProps} from '../../../shared/navigation';
import {CustomerForm} from '../components/CustomerForm';
import {useCustomerForm} from '../hooks/useCustomerForm';
import {useCustomer, useUpdateCustomer} from '../hooks/useCustomers';

interface CustomerEditorProps {
  customer: CustomerRead;
}

export function CustomerEditScreen({route}: ScreenProps<'CustomerEdit'>) {
  const {t} = useTranslation();
  const query = useCustomer(route.params.customerId);

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('customers.form.editTitle')} />}
      skeleton={<ContentSkeleton layout="form" count={3} />}>
      {customer => <CustomerEditor customer={customer} />}
    </QueryScreen>
  );
}

function CustomerEditor({customer}: CustomerEditorProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const form = useCustomerForm(customer);
  const mutation = useUpdateCustomer();

  function handleSaved() {
    form.disableDiscardGuard();
    showToast(t('customers.form.saved'));
    navigation.goBack();
  }

  const handleSave = form.handleSubmit(body =>
    mutation.mutate({path: {id: customer.id}, body}, {onSuccess: handleSaved}),
  );

  return (
    <CustomerForm
      title={t('customers.form.editTitle')}
      form={form}
      mutation={mutation}
      onSave={handleSave}
      onOpenDuplicate={({id}) =>
        navigation.push('CustomerDetail', {customerId: id})
      }
    />
  );
}
