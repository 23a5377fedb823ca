import {useTranslation} from 'react-i18next';
import {Text} from '../../../shared/components';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';

/** One message below a group of SubmitButtons that have `offlineMessage={null}`. */
export function OfflineHint() {
  const {t} = useTranslation();
  const {isOffline} = useOfflineStatus();

  return (
    isOffline && (
      <Text variant="caption" align="center">
        {t('common.offline.actionDisabled')}
      </Text>
    )
  );
}
