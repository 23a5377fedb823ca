export type * from './navigation.types';
export {ALL_ROLES, DISPATCH_ROLES} from './roles';
export {useStackNavigation} from './useStackNavigation';
