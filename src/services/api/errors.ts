import {AxiosError, isAxiosError} from 'axios';
import type {ErrorCode, ErrorResponse} from './generated';

/** Returns the HTTP status, or undefined when there was no response. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns undefined when the response did not come from the API, such as a proxy's error page. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  return isAxiosError<ErrorResponse | null>(error)
    ? error.response?.data?.code
    : undefined;
}

export function isTimeoutError(error: unknown): boolean {
  return isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
}

export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.code === AxiosError.ERR_NETWORK;
}

/** True for a 4xx response, which a retry would only repeat. */
export function isClientError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status !== undefined && status < 500;
}

/** True for the statuses with which a proxy or the API reports an outage. */
export function isUnavailableError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === 502 || status === 503 || status === 504;
}
