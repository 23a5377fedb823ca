export type * from './navigation.types';
export {ALL_ROLES, BOOKING_ROLES, DISPATCH_ROLES} from './roles';
export {useStackNavigation} from './useStackNavigation';
