import {AxiosError, isAxiosError} from 'axios';
import {createEmitter, type Unsubscribe} from '../platform';
import {client} from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

const failures = createEmitter<unknown>();

client.instance.interceptors.response.use(undefined, (error: unknown) => {
  // Android reports an expired timeout as a network error with this response text.
  if (
    isAxiosError(error) &&
    error.code === AxiosError.ERR_NETWORK &&
    error.request?.responseText === 'timeout'
  ) {
    error.code = AxiosError.ETIMEDOUT;
  }
  failures.emit(error);
  throw error;
});

export function configureApiClient(baseURL: string): void {
  client.setConfig({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    // Distinguishes a timeout (ETIMEDOUT) from an aborted connection.
    transitional: {clarifyTimeoutError: true},
  });
}

export function setBearerToken(token: string | null): void {
  client.setConfig({headers: {Authorization: token && `Bearer ${token}`}});
}

export const subscribeToApiFailures = failures.subscribe;

/** Ignores a late 401 for the token of a previous session. */
export function subscribeToTokenRejection(
  token: string,
  listener: () => void,
): Unsubscribe {
  return failures.subscribe(error => {
    if (
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.Authorization === `Bearer ${token}`
    ) {
      listener();
    }
  });
}
