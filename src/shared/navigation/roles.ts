import type {Role} from '../../services/api';

export const DISPATCH_ROLES: readonly Role[] = ['dispatcher', 'manager'];

export const ALL_ROLES: readonly Role[] = [
  'customer',
  'engineer',
  ...DISPATCH_ROLES,
];
