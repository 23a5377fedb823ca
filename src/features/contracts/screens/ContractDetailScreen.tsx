import {useTranslation} from 'react-i18next';
import {BackHeader, QueryScreen} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {ContractDetailView} from '../components/ContractDetailView';
import {useContract} from '../hooks/useContracts';

export function ContractDetailScreen({route}: ScreenProps<'ContractDetail'>) {
  const {t} = useTranslation();
  const query = useContract(route.params.contractId);

  return (
    <QueryScreen
      query={query}
      header={<BackHeader variant="brand" title={t('contracts.name')} />}>
      {contract => (
        <ContractDetailView contract={contract} onRefresh={query.refetch} />
      )}
    </QueryScreen>
  );
}
