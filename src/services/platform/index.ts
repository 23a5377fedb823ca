export {createEmitter} from './createEmitter';
export {createTaskQueue} from './createTaskQueue';
export {LocalPushService} from './LocalPushService';
export {calculateMapRegion, type MapRegion} from './mapRegion.utils';
export {subscribeToForeground} from './subscribeToForeground';
export {
  PlatformServicesProvider,
  usePlatformServices,
} from './PlatformServicesProvider';
export type * from './common.types';
export type * from './device.types';
export type * from './identity.types';
export type * from './location.types';
export type * from './map.types';
export type * from './photos.types';
export type * from './platformServices.types';
export type * from './push.types';
export type * from './storage.types';
export type * from './webView.types';
