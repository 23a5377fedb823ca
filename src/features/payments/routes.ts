import type {FeatureRoute} from '../../shared/navigation';

export type PaymentsParamList = {
  Payment: {requestId: string; extraChargeId?: string};
  BookingConfirmed: {requestId: string};
  Refunds: undefined;
};

export const paymentsRoutes: FeatureRoute[] = [];
