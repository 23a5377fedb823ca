import type {FeatureRoute} from '../../shared/navigation';

export type NotificationsParamList = {
  Notifications: undefined;
};

export const notificationsRoutes: FeatureRoute[] = [];
