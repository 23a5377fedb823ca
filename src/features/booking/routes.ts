import {BOOKING_ROLES, type FeatureRoute} from '../../shared/navigation';
import type {Preselection} from './booking.types';
import {NewRequestScreen} from './screens/NewRequestScreen';

interface NewRequestParams extends Preselection {
  /** The customer for whom the office books. */
  customerId?: string;
  /** The request to book again. */
  sourceRequestId?: string;
  /** The completed request whose free follow-up the office books. */
  followUpOfId?: string;
}

export type BookingParamList = {
  NewRequest: NewRequestParams | undefined;
};

export const bookingRoutes: FeatureRoute[] = [
  {
    name: 'NewRequest',
    component: NewRequestScreen,
    roles: BOOKING_ROLES,
  },
];
