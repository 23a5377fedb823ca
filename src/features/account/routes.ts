import {ALL_ROLES, type FeatureRoute} from '../../shared/navigation';
import {DeletionRequestsScreen} from './screens/DeletionRequestsScreen';
import {ProfileEditScreen} from './screens/ProfileEditScreen';

export type AccountParamList = {
  ProfileEdit: undefined;
  DeletionRequests: undefined;
};

export const accountRoutes: FeatureRoute[] = [
  {name: 'ProfileEdit', component: ProfileEditScreen, roles: ALL_ROLES},
  {
    name: 'DeletionRequests',
    component: DeletionRequestsScreen,
    roles: ['manager'],
  },
];
