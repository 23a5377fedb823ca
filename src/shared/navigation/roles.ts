import type {Role} from '../../services/api';

export const DISPATCH_ROLES: readonly Role[] = ['dispatcher', 'manager'];

export const BOOKING_ROLES: readonly Role[] = ['customer', ...DISPATCH_ROLES];

export const ALL_ROLES: readonly Role[] = [
  'customer',
  'engineer',
  ...DISPATCH_ROLES,
];
