import {DISPATCH_ROLES, type FeatureRoute} from '../../shared/navigation';
import {CustomerDetailScreen} from './screens/CustomerDetailScreen';
import {CustomerEditScreen} from './screens/CustomerEditScreen';
import {CustomersScreen} from './screens/CustomersScreen';
import {LinkAccountScreen} from './screens/LinkAccountScreen';
import {NewCustomerScreen} from './screens/NewCustomerScreen';
import type {NextRoute} from './utils/nextRoute.utils';

export type CustomersParamList = {
  /** A `purpose` focuses the search field and determines what choosing a customer opens. */
  Customers: {purpose: 'search' | 'booking' | 'contract'} | undefined;
  CustomerDetail: {customerId: string};
  CustomerEdit: {customerId: string};
  NewCustomer: {search: string; nextRoute: NextRoute};
  LinkAccount: undefined;
};

export const customersRoutes: FeatureRoute[] = [
  {name: 'Customers', component: CustomersScreen, roles: DISPATCH_ROLES},
  {
    name: 'CustomerDetail',
    component: CustomerDetailScreen,
    roles: DISPATCH_ROLES,
  },
  {name: 'CustomerEdit', component: CustomerEditScreen, roles: DISPATCH_ROLES},
  {name: 'NewCustomer', component: NewCustomerScreen, roles: DISPATCH_ROLES},
  {name: 'LinkAccount', component: LinkAccountScreen, roles: ['customer']},
];
