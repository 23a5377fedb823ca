export {connectRealtime, subscribeToRealtime} from './connection';
export {invalidateOnRealtimeEvents} from './eventInvalidation';
