import {useTranslation} from 'react-i18next';
import {resolveLanguage} from '../../../i18n';
import {useOfflineStatus} from '../../hooks/useOfflineStatus';
import {formatDeviceTime} from '../../utils/dateFormat.utils';
import {Banner} from '../ui/Banner';

export function OfflineBanner() {
  const {t, i18n} = useTranslation();
  const {isOffline, lastUpdatedAt} = useOfflineStatus();

  if (!isOffline) {
    return null;
  }
  const detail =
    lastUpdatedAt === null
      ? undefined
      : t('common.offline.lastUpdated', {
          time: formatDeviceTime(lastUpdatedAt, resolveLanguage(i18n.language)),
        });

  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.offline.label')}
      detail={detail}
    />
  );
}
