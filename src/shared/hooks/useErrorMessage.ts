import type {TFunction} from 'i18next';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getErrorCode,
  isNetworkError,
  isTimeoutError,
  isUnavailableError,
  type ErrorCode,
} from '../../services/api';

function getErrorMessage(t: TFunction, error: unknown): string {
  const messages: Record<ErrorCode, string> = t('errors.codes', {
    returnObjects: true,
  });
  const code = getErrorCode(error);
  // A newer server can send a code that has no message.
  if (code && code in messages) {
    return messages[code];
  }
  if (isTimeoutError(error)) {
    return t('errors.timeout');
  }
  if (isNetworkError(error)) {
    return t('errors.network');
  }
  return isUnavailableError(error)
    ? messages.unavailable
    : messages.internal_error;
}

/** Returns a function that translates any thrown value. The server's `message` is never displayed. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(error => getErrorMessage(t, error), [t]);
}
