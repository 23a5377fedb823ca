import type {FeatureRoute} from '../../shared/navigation';

export type TrackingParamList = {};

export const trackingRoutes: FeatureRoute[] = [];
