import {BOOKING_ROLES, type FeatureRoute} from '../../shared/navigation';
import {ContractDetailScreen} from './screens/ContractDetailScreen';
import {ContractEditScreen} from './screens/ContractEditScreen';
import {ManageContractsScreen} from './screens/ManageContractsScreen';
import {ScheduleVisitScreen} from './screens/ScheduleVisitScreen';

export type ContractsParamList = {
  ContractDetail: {contractId: string};
  ScheduleVisit: {contractId: string};
  ManageContracts: undefined;
  ContractEdit: {contractId: string} | {customerId: string};
};

export const contractsRoutes: FeatureRoute[] = [
  {
    name: 'ContractDetail',
    component: ContractDetailScreen,
    roles: BOOKING_ROLES,
  },
  {
    name: 'ScheduleVisit',
    component: ScheduleVisitScreen,
    roles: BOOKING_ROLES,
  },
  {
    name: 'ManageContracts',
    component: ManageContractsScreen,
    roles: ['manager'],
  },
  {name: 'ContractEdit', component: ContractEditScreen, roles: ['manager']},
];
