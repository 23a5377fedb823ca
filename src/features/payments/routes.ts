import {BOOKING_ROLES, type FeatureRoute} from '../../shared/navigation';
import {BookingConfirmedScreen} from './screens/BookingConfirmedScreen';
import {CheckoutScreen} from './screens/CheckoutScreen';
import {PaymentScreen} from './screens/PaymentScreen';
import {RefundPaymentScreen} from './screens/RefundPaymentScreen';
import {RefundsScreen} from './screens/RefundsScreen';

export type PaymentsParamList = {
  Payment: {requestId: string; extraChargeId?: string};
  Checkout: {requestId: string; paymentId: string; url: string};
  BookingConfirmed: {requestId: string};
  RefundPayment: {requestId: string; paymentId: string};
  Refunds: undefined;
};

export const paymentsRoutes: FeatureRoute[] = [
  {name: 'Payment', component: PaymentScreen, roles: BOOKING_ROLES},
  {name: 'Checkout', component: CheckoutScreen, roles: ['customer']},
  {
    name: 'BookingConfirmed',
    component: BookingConfirmedScreen,
    roles: BOOKING_ROLES,
  },
  {name: 'RefundPayment', component: RefundPaymentScreen, roles: ['manager']},
  {name: 'Refunds', component: RefundsScreen, roles: ['manager']},
];
