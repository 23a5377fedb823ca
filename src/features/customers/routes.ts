import type {FeatureRoute} from '../../shared/navigation';

export type CustomersParamList = {
  Customers: undefined;
  CustomerDetail: {customerId: string};
  CustomerEdit: {customerId?: string};
};

export const customersRoutes: FeatureRoute[] = [];
