import {useTranslation} from 'react-i18next';
import {getErrorStatus} from '../../../services/api';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useOfflineStatus} from '../../hooks/useOfflineStatus';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({error, onRetry, isCompact}: ErrorStateProps) {
  const {t} = useTranslation();
  const {isOffline} = useOfflineStatus();
  const getErrorMessage = useErrorMessage();
  const status = getErrorStatus(error);

  if (status === 403) {
    return (
      <EmptyState
        illustration="accessDenied"
        title={t('common.accessDenied.title')}
        message={t('common.accessDenied.message')}
        isCompact={isCompact}
      />
    );
  }
  if (status === 404) {
    return (
      <EmptyState
        illustration="search"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        isCompact={isCompact}
      />
    );
  }
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={isOffline ? t('common.offline.title') : t('common.loadFailed')}
      message={isOffline ? t('common.offline.message') : getErrorMessage(error)}
      action={{label: t('common.retry'), icon: 'refresh', onPress: onRetry}}
      isCompact={isCompact}
    />
  );
}
