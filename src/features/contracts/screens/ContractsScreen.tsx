import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  QueryList,
  Screen,
  TitleHeader,
} from '../../../shared/components';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {ContractCard} from '../components/ContractCard';
import {DueVisitSummary} from '../components/DueVisitSummary';
import {useContractPages} from '../hooks/useContracts';

export function ContractsScreen() {
  const {t} = useTranslation();
  const {firm} = useFirmConfig();
  const {openDialer} = useExternalLinks();
  const query = useContractPages();
  const dueContract = query.data?.pages
    .flatMap(page => page.items)
    .find(contract => contract.isVisitDue);

  return (
    <Screen
      isScrollable={false}
      header={
        <TitleHeader variant="brand" title={t('contracts.title')}>
          {dueContract && <DueVisitSummary contract={dueContract} />}
        </TitleHeader>
      }>
      <QueryList
        query={query}
        getKey={contract => contract.id}
        renderItem={contract => <ContractCard contract={contract} />}
        empty={
          <EmptyState
            illustration="contracts"
            title={t('contracts.empty.title')}
            message={t('contracts.empty.customerMessage')}
            action={{
              icon: 'call-outline',
              label: t('contracts.callOffice'),
              onPress: () => openDialer(firm.phone),
            }}
          />
        }
      />
    </Screen>
  );
}
