import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '../../../services/platform';
import {Banner} from '../../../shared/components';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {LocationFailureContext} from './LocationSharingProvider';

export function SharingStatusBanner() {
  const {t} = useTranslation();
  const {permissions} = usePlatformServices();
  const {isOffline} = useOfflineStatus();
  const failure = useContext(LocationFailureContext);
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: permissions.openSettings,
  };

  if (failure) {
    return (
      <Banner
        tone="warning"
        icon="location-outline"
        title={t(`tracking.sharing.${failure}.title`)}
        detail={t(`tracking.sharing.${failure}.detail`)}
        action={failure === 'denied' ? settingsAction : undefined}
      />
    );
  }
  return isOffline ? (
    <Banner
      tone="neutral"
      icon="radio-outline"
      title={t('tracking.sharing.paused')}
    />
  ) : (
    <Banner
      tone="success"
      icon="radio-outline"
      title={t('tracking.sharing.active')}
    />
  );
}
