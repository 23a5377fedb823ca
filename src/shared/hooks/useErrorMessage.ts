import type {TFunction} from 'i18next';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getErrorCode,
  isNetworkError,
  isTimeoutError,
  isUnavailableError,
} from '../../services/api';

function getErrorMessage(t: TFunction, error: unknown): string {
  const code = getErrorCode(error);
  if (code) {
    // The second key covers a code from a newer server.
    return t([`errors.codes.${code}`, 'errors.codes.internal_error']);
  }
  if (isTimeoutError(error)) {
    return t('errors.timeout');
  }
  if (isNetworkError(error)) {
    return t('errors.network');
  }
  return isUnavailableError(error)
    ? t('errors.codes.unavailable')
    : t('errors.codes.internal_error');
}

/** Returns a function that translates any thrown value. The server's `message` is never displayed. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(error => getErrorMessage(t, error), [t]);
}
