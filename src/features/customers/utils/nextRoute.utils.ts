import type {CustomerRead} from '../../../services/api';

export type NextRoute = 'CustomerDetail' | 'NewRequest' | 'ContractEdit';

/** The server refuses new records for a customer who awaits deletion, as their page explains. */
export function resolveNextRoute(
  customer: CustomerRead,
  nextRoute: NextRoute,
): NextRoute {
  return customer.deletionRequestedAt === null ? nextRoute : 'CustomerDetail';
}
