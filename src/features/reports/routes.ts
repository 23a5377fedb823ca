import type {FeatureRoute} from '../../shared/navigation';
import {ReportsScreen} from './screens/ReportsScreen';

export type ReportsParamList = {
  Reports: undefined;
};

export const reportsRoutes: FeatureRoute[] = [
  {name: 'Reports', component: ReportsScreen, roles: ['manager']},
];
