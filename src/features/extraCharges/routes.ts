import {DISPATCH_ROLES, type FeatureRoute} from '../../shared/navigation';
import {ProposeChargeScreen} from './screens/ProposeChargeScreen';
import {UnpaidChargesScreen} from './screens/UnpaidChargesScreen';

export type ExtraChargesParamList = {
  ProposeCharge: {requestId: string; hasCustomerAccount: boolean};
  UnpaidCharges: undefined;
};

export const extraChargesRoutes: FeatureRoute[] = [
  {name: 'ProposeCharge', component: ProposeChargeScreen, roles: ['engineer']},
  {
    name: 'UnpaidCharges',
    component: UnpaidChargesScreen,
    roles: DISPATCH_ROLES,
  },
];
