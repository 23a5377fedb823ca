import {DISPATCH_ROLES, type FeatureRoute} from '../../shared/navigation';
import {AddTimeOffScreen} from './screens/AddTimeOffScreen';
import {StaffRolesScreen} from './screens/StaffRolesScreen';
import {TimeOffScreen} from './screens/TimeOffScreen';

export type StaffParamList = {
  StaffRoles: undefined;
  TimeOff: undefined;
  AddTimeOff: undefined;
};

export const staffRoutes: FeatureRoute[] = [
  {name: 'StaffRoles', component: StaffRolesScreen, roles: ['manager']},
  {name: 'TimeOff', component: TimeOffScreen, roles: DISPATCH_ROLES},
  {name: 'AddTimeOff', component: AddTimeOffScreen, roles: DISPATCH_ROLES},
];
