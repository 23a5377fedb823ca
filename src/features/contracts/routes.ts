import type {FeatureRoute} from '../../shared/navigation';

export type ContractsParamList = {
  ContractDetail: {contractId: string};
  ScheduleVisit: {contractId: string};
  ManageContracts: undefined;
  ContractEdit: {contractId?: string; customerId?: string};
};

export const contractsRoutes: FeatureRoute[] = [];
