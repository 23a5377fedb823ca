import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CustomerRead, CustomerSearchResult} from '../../../services/api';
import {
  BackHeader,
  Button,
  EmptyState,
  QueryList,
  Screen,
  SearchField,
  SubmitButton,
} from '../../../shared/components';
import {useDebouncedValue} from '../../../shared/hooks/useDebouncedValue';
import type {ScreenProps} from '../../../shared/navigation';
import {CustomerRow} from '../components/CustomerRow';
import {useCustomers} from '../hooks/useCustomers';
import {resolveNextRoute} from '../utils/nextRoute.utils';

const NEXT_ROUTES_BY_PURPOSE = {
  browse: 'CustomerDetail',
  search: 'CustomerDetail',
  booking: 'NewRequest',
  contract: 'ContractEdit',
} as const;

export function CustomersScreen({route, navigation}: ScreenProps<'Customers'>) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useCustomers(search);
  const purpose = route.params?.purpose ?? 'browse';
  const nextRoute = NEXT_ROUTES_BY_PURPOSE[purpose];
  const emptyReason = search ? 'noMatches' : 'empty';

  function openCustomer(customer: CustomerRead) {
    const routeName = resolveNextRoute(customer, nextRoute);
    if (routeName === 'CustomerDetail') {
      navigation.navigate(routeName, {customerId: customer.id});
    } else {
      navigation.replace(routeName, {customerId: customer.id});
    }
  }

  function renderResult({matchedRequest, ...customer}: CustomerSearchResult) {
    return (
      <>
        <CustomerRow
          customer={customer}
          onPress={() => openCustomer(customer)}
        />
        {matchedRequest && (
          <Button
            variant="tinted"
            icon="document-text-outline"
            label={t('customers.list.openRequest', {
              reference: matchedRequest.reference,
            })}
            onPress={() =>
              navigation.navigate('RequestDetail', {
                requestId: matchedRequest.id,
              })
            }
          />
        )}
      </>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader title={t(`customers.list.titles.${purpose}`)}>
          <SearchField
            label={t('customers.list.search')}
            value={searchText}
            onChangeText={setSearchText}
            autoFocus={purpose !== 'browse'}
          />
        </BackHeader>
      }
      footer={
        <SubmitButton
          icon="add"
          label={t('customers.form.newTitle')}
          onPress={() =>
            navigation.navigate('NewCustomer', {
              search: searchText.trim(),
              nextRoute,
            })
          }
        />
      }>
      <QueryList
        query={query}
        layout="rows"
        getKey={customer => customer.id}
        renderItem={renderResult}
        empty={
          <EmptyState
            isCompact={search !== ''}
            illustration={search ? 'search' : 'people'}
            title={t(`customers.list.${emptyReason}.title`)}
            message={t(`customers.list.${emptyReason}.message`)}
          />
        }
      />
    </Screen>
  );
}
