import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {isNetworkError, isTimeoutError} from '../../services/api';

/** Returns a function that translates any thrown value. The server's `message` is never displayed. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();

  return useCallback(
    error => {
      if (isTimeoutError(error)) {
        return t('errors.timeout');
      }
      if (isNetworkError(error)) {
        return t('errors.network');
      }
      return t('errors.unexpected');
    },
    [t],
  );
}
