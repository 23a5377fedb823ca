import {useTranslation} from 'react-i18next';
import type {ContractDetail} from '../../../services/api';
import {
  BackHeader,
  EmptyState,
  QueryScreen,
  Screen,
} from '../../../shared/components';
import {useStackNavigation, type ScreenProps} from '../../../shared/navigation';
import {useIsCreatingRequest} from '../../payments';
import {useServiceTypes} from '../../serviceTypes';
import {ScheduleVisitForm} from '../components/ScheduleVisitForm';
import {useContract} from '../hooks/useContracts';
import {useScheduleBlockReason} from '../hooks/useScheduleBlockReason';

export function ScheduleVisitScreen({route}: ScreenProps<'ScheduleVisit'>) {
  const {t} = useTranslation();
  const query = useContract(route.params.contractId);

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('contracts.schedule.title')} />}>
      {contract => <ScheduleVisitView contract={contract} />}
    </QueryScreen>
  );
}

function ScheduleVisitView({contract}: {contract: ContractDetail}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const serviceTypesQuery = useServiceTypes();
  const blockReason = useScheduleBlockReason(contract);
  // A live event can report the last visit as scheduled before the form receives its response.
  const isBooking = useIsCreatingRequest();
  const header = <BackHeader title={t('contracts.schedule.title')} />;

  return (
    <QueryScreen query={serviceTypesQuery} header={header}>
      {serviceTypes => {
        const serviceType = serviceTypes.find(
          ({kind}) => kind === 'contract_visit',
        );
        return serviceType && (!blockReason || isBooking) ? (
          <ScheduleVisitForm contract={contract} serviceType={serviceType} />
        ) : (
          <Screen header={header}>
            <EmptyState
              illustration="calendar"
              title={t('contracts.blocked.title')}
              message={blockReason ?? undefined}
              action={{
                label: t('contracts.blocked.viewVisits'),
                onPress: () =>
                  navigation.popTo('ContractDetail', {contractId: contract.id}),
              }}
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
