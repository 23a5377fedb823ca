import type {PaymentMethod} from '../../../services/api';
import type {IconName} from '../../../shared/components';

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  online: 'card-outline',
  cash: 'cash-outline',
  transfer: 'swap-horizontal-outline',
};
