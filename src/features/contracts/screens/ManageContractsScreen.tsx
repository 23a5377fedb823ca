import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ContractFilter} from '../../../services/api';
import {
  BackHeader,
  EmptyState,
  PillBar,
  QueryList,
  Screen,
  SearchField,
  SubmitButton,
} from '../../../shared/components';
import {useDebouncedValue} from '../../../shared/hooks/useDebouncedValue';
import type {ScreenProps} from '../../../shared/navigation';
import {ContractCard} from '../components/ContractCard';
import {useContractPages} from '../hooks/useContracts';

const FILTERS = ['all', 'due', 'ending', 'active', 'ended'] as const;

export function ManageContractsScreen({
  navigation,
}: ScreenProps<'ManageContracts'>) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ContractFilter | 'all'>('all');
  const search = useDebouncedValue(searchText.trim());
  const query = useContractPages({
    search,
    filter: filter === 'all' ? undefined : filter,
  });

  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader title={t('contracts.title')}>
          <SearchField
            label={t('contracts.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <PillBar
            options={FILTERS.map(value => ({
              value,
              label: t(`contracts.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </BackHeader>
      }
      footer={
        <SubmitButton
          icon="add"
          label={t('contracts.form.createTitle')}
          onPress={() =>
            navigation.navigate('Customers', {purpose: 'contract'})
          }
        />
      }>
      <QueryList
        query={query}
        getKey={contract => contract.id}
        isFiltered={search !== '' || filter !== 'all'}
        renderItem={contract => (
          <ContractCard contract={contract} hasCustomerName />
        )}
        empty={
          <EmptyState
            illustration="contracts"
            title={t('contracts.empty.title')}
            message={t('contracts.empty.managerMessage')}
          />
        }
      />
    </Screen>
  );
}
