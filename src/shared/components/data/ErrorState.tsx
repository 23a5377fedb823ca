import {NavigationContext} from '@react-navigation/native';
import {useContext} from 'react';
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
  // Undefined on the launch screen and in a sheet, which render outside the navigator.
  const navigation = useContext(NavigationContext);
  const {isOffline} = useOfflineStatus();
  const getErrorMessage = useErrorMessage();
  const status = getErrorStatus(error);

  if (status === 403 || status === 404) {
    const reason = status === 403 ? 'accessDenied' : 'notFound';
    return (
      <EmptyState
        illustration={status === 403 ? 'accessDenied' : 'search'}
        title={t(`common.${reason}.title`)}
        message={t(`common.${reason}.message`)}
        action={
          !isCompact && navigation?.canGoBack()
            ? {label: t('common.goBack'), onPress: navigation.goBack}
            : undefined
        }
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
