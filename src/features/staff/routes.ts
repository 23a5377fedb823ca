import type {FeatureRoute} from '../../shared/navigation';

export type StaffParamList = {
  StaffRoles: undefined;
  TimeOff: undefined;
};

export const staffRoutes: FeatureRoute[] = [];
