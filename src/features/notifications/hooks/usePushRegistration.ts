import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {updateMeMutation} from '../../../services/api';
import {usePlatformServices} from '../../../services/platform';
import {serverPushSource} from '../../../services/push';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';

/** Starts push delivery and stores the token on the server. Sign-out ends the delivery. */
export function usePushRegistration(): void {
  const {t} = useTranslation();
  const {push, crashReports} = usePlatformServices();
  const {isOffline} = useOfflineStatus();
  const {mutate: updateProfile} = useMutation(updateMeMutation());
  const [pushToken, setPushToken] = useState<string>();
  const channelName = t('notifications.channelName');

  useEffect(() => {
    push
      .register({source: serverPushSource, channelName})
      .then(setPushToken, crashReports.recordError);
  }, [push, crashReports, channelName]);

  useEffect(() => {
    if (pushToken && !isOffline) {
      updateProfile({body: {pushToken}});
    }
  }, [pushToken, isOffline, updateProfile]);
}
