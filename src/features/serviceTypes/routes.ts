import type {FeatureRoute} from '../../shared/navigation';

export type ServiceTypesParamList = {
  ServiceTypes: undefined;
};

export const serviceTypesRoutes: FeatureRoute[] = [];
