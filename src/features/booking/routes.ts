import type {FeatureRoute} from '../../shared/navigation';

export type BookingParamList = {
  NewRequest:
    | {
        serviceTypeId?: string;
        propertyId?: string;
        unitId?: string;
        customerId?: string;
        sourceRequestId?: string;
        followUpOfId?: string;
      }
    | undefined;
};

export const bookingRoutes: FeatureRoute[] = [];
