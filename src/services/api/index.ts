export type * from './api.types';
export {
  getErrorCode,
  getErrorStatus,
  isNetworkError,
  isTimeoutError,
} from './errors';
