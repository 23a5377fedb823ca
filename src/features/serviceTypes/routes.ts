import type {FeatureRoute} from '../../shared/navigation';
import {ServiceTypeEditScreen} from './screens/ServiceTypeEditScreen';
import {ServiceTypesScreen} from './screens/ServiceTypesScreen';

export type ServiceTypesParamList = {
  ServiceTypes: undefined;
  ServiceTypeEdit: {serviceTypeId?: string};
};

export const serviceTypesRoutes: FeatureRoute[] = [
  {name: 'ServiceTypes', component: ServiceTypesScreen, roles: ['manager']},
  {
    name: 'ServiceTypeEdit',
    component: ServiceTypeEditScreen,
    roles: ['manager'],
  },
];
