import type {FeatureRoute} from '../../shared/navigation';

export type ExtraChargesParamList = {
  UnpaidCharges: undefined;
};

export const extraChargesRoutes: FeatureRoute[] = [];
