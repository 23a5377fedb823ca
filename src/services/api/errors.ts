import {AxiosError, isAxiosError} from 'axios';
import type {ErrorBody, ErrorCode} from './api.types';

/** Returns the HTTP status, or undefined when there was no response. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns undefined when the response did not come from the API, such as a proxy's error page. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  return isAxiosError<ErrorBody | null>(error)
    ? error.response?.data?.code
    : undefined;
}

export function isTimeoutError(error: unknown): boolean {
  return isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
}

export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.code === AxiosError.ERR_NETWORK;
}
