import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {CustomerRead} from '../../../services/api';
import {
  BackHeader,
  Banner,
  IconButton,
  QueryScreen,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {useCurrentUser} from '../../auth';
import {CustomerRecordList} from '../components/CustomerRecordList';
import {QueueDeletionButton} from '../components/QueueDeletionButton';
import {useCustomer} from '../hooks/useCustomers';

interface CustomerPageProps {
  customer: CustomerRead;
}

export function CustomerDetailScreen({route}: ScreenProps<'CustomerDetail'>) {
  const {t} = useTranslation();
  const query = useCustomer(route.params.customerId);
  const header = <BackHeader title={t('customers.detail.title')} />;

  return (
    <QueryScreen query={query} header={header}>
      {customer =>
        customer.deletionRequestedAt === null ? (
          <EditableCustomerPage customer={customer} />
        ) : (
          <Screen
            isScrollable={false}
            header={header}
            banner={
              <Banner
                tone="danger"
                icon="trash-outline"
                title={t('customers.deletion.requested')}
                detail={t('customers.deletion.readOnly')}
              />
            }>
            <CustomerRecordList customer={customer} isEditable={false} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

function EditableCustomerPage({customer}: CustomerPageProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useCurrentUser();
  const customerId = customer.id;

  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader
          title={t('customers.detail.title')}
          accessory={
            <>
              {role === 'manager' && (
                <QueueDeletionButton customer={customer} />
              )}
              <IconButton
                icon="create-outline"
                color="primary"
                label={t('customers.form.editTitle')}
                onPress={() =>
                  navigation.navigate('CustomerEdit', {customerId})
                }
              />
            </>
          }
        />
      }
      footer={
        <SubmitButton
          icon="add"
          label={t('customers.detail.book')}
          onPress={() => navigation.navigate('NewRequest', {customerId})}
        />
      }>
      <CustomerRecordList customer={customer} isEditable />
    </Screen>
  );
}
