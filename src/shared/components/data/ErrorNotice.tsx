import {useTranslation} from 'react-i18next';
import {getErrorStatus} from '../../../services/api';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {Notice} from '../ui/Notice';

interface ErrorNoticeProps {
  /** Nothing is rendered while this is null. */
  error: unknown;
  /** Offered after a timeout, a network failure or a 5xx; a refusal would only repeat. */
  onRetry?: () => void;
}

export function ErrorNotice({error, onRetry}: ErrorNoticeProps) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : undefined;
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  const status = getErrorStatus(error);
  const isRetryable = !status || status >= 500;

  return (
    <Notice
      tone="danger"
      message={message}
      action={
        onRetry && isRetryable
          ? {label: t('common.retry'), onPress: onRetry}
          : undefined
      }
    />
  );
}
