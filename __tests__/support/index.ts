export {createFakeServices} from '../../dev/fakes';
export * from '../../dev/fakes/api';
export * from './api';
export * from './device';
export * from './render';
