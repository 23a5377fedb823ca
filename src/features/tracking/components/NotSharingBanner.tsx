import {useTranslation} from 'react-i18next';
import {Banner} from '../../../shared/components';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {
  useLocationSharing,
  useShareLocation,
} from '../hooks/useLocationSharing';

interface NotSharingBannerProps {
  requestId: string;
}

export function NotSharingBanner({requestId}: NotSharingBannerProps) {
  const {t} = useTranslation();
  const {isOffline} = useOfflineStatus();
  const {isFetchedAfterMount} = useLocationSharing();
  const {mutate: shareLocation} = useShareLocation();
  const shareAction = {
    label: t('tracking.sharing.share'),
    onPress: () => shareLocation({body: {requestId}}),
  };

  // Just after "On the way", the cached response still names no job.
  if (!isFetchedAfterMount) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="location-outline"
      title={t('tracking.sharing.inactive')}
      action={isOffline ? undefined : shareAction}
    />
  );
}
