import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ContractDetail} from '../../../services/api';
import {QueryView, Screen, SectionHeader} from '../../../shared/components';
import {useCurrentUser} from '../../auth';
import {useContractVisits} from '../hooks/useContracts';
import {CancelContractButton} from './CancelContractButton';
import {ContractActions} from './ContractActions';
import {ContractCustomerCard} from './ContractCustomerCard';
import {ContractHeader} from './ContractHeader';
import {CoveredUnitsSection} from './CoveredUnitsSection';
import {RenewalNotice} from './RenewalNotice';
import {ScheduleVisitButton} from './ScheduleVisitButton';
import {VisitListCard} from './VisitListCard';

interface ContractDetailViewProps {
  contract: ContractDetail;
  onRefresh: () => Promise<unknown>;
}

export function ContractDetailView({
  contract,
  onRefresh,
}: ContractDetailViewProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useCurrentUser();
  const visitsQuery = useContractVisits(contract.id);
  const {customerId, customerName, status, units} = contract;
  const canManage =
    role === 'manager' && status !== 'cancelled' && customerName !== '';

  return (
    <Screen
      header={<ContractHeader contract={contract} />}
      footer={<ScheduleVisitButton contract={contract} />}
      onRefresh={() => Promise.all([onRefresh(), visitsQuery.refetch()])}>
      {role !== 'customer' && (
        <ContractCustomerCard
          name={customerName}
          onPress={() => navigation.navigate('CustomerDetail', {customerId})}
        />
      )}
      <RenewalNotice contract={contract} />
      {canManage && <ContractActions contract={contract} />}
      <SectionHeader title={t('contracts.detail.visits')} />
      <QueryView query={visitsQuery} isCompact>
        {visits => <VisitListCard contract={contract} visits={visits} />}
      </QueryView>
      {units.length > 0 && <CoveredUnitsSection units={units} />}
      {canManage && status === 'active' && (
        <CancelContractButton contract={contract} />
      )}
    </Screen>
  );
}
