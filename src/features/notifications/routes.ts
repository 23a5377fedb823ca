import {ALL_ROLES, type FeatureRoute} from '../../shared/navigation';
import {NotificationsScreen} from './screens/NotificationsScreen';

export type NotificationsParamList = {
  Notifications: undefined;
};

export const notificationsRoutes: FeatureRoute[] = [
  {name: 'Notifications', component: NotificationsScreen, roles: ALL_ROLES},
];
