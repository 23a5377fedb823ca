import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '../../services/platform';
import {QUERY_CACHE_KEY} from '../../services/storage';
import {EmptyState} from '../../shared/components';
import {useOfflineStatus} from '../../shared/hooks/useOfflineStatus';
import {StandaloneLayout} from '../components/StandaloneLayout';

interface CrashScreenProps {
  onRestart: () => void;
}

export function CrashScreen({onRestart}: CrashScreenProps) {
  const {t} = useTranslation();
  const {cacheStorage} = usePlatformServices();
  const {isOffline} = useOfflineStatus();

  async function handleRestart() {
    // A cached response can cause the same crash at every start. Offline, it is the only copy.
    if (!isOffline) {
      await cacheStorage.removeItem(QUERY_CACHE_KEY);
    }
    onRestart();
  }

  return (
    <StandaloneLayout>
      <EmptyState
        illustration="error"
        title={t('navigation.crash.title')}
        message={t('navigation.crash.message')}
        action={{
          label: t('navigation.crash.restart'),
          icon: 'refresh',
          onPress: handleRestart,
        }}
      />
    </StandaloneLayout>
  );
}
