import type {FeatureRoute} from '../../shared/navigation';

export type SlotsParamList = {
  TimeSlots: undefined;
};

export const slotsRoutes: FeatureRoute[] = [];
