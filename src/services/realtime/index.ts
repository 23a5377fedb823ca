export {
  connectRealtime,
  subscribeToRealtime,
  type RealtimeEvent,
} from './connection';
export {invalidateOnRealtimeEvents} from './eventInvalidation';
