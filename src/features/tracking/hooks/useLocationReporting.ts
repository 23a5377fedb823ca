import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SharedJob} from '../../../services/api';
import {
  usePlatformServices,
  type LocationFailure,
} from '../../../services/platform';
import {startInForeground} from '../utils/sharing.utils';
import {useLocationSharing} from './useLocationSharing';
import {useReportPosition} from './useReportPosition';

/**
 * Sends positions while the server has a shared job, and returns what prevents it, if anything.
 * Unmounting does not stop it: Android can destroy the activity behind a navigation app.
 */
export function useLocationReporting(): LocationFailure | null {
  const {t} = useTranslation();
  const {location, crashReports} = usePlatformServices();
  const job = useLocationSharing().data?.job;
  const reportPosition = useReportPosition();
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  const startSharing = useEffectEvent(async ({destination}: SharedJob) => {
    const result = await location
      .startSharing({
        destination,
        notification: {
          channelName: t('tracking.sharing.notification.channelName'),
          title: t('tracking.sharing.notification.title'),
          body: t('tracking.sharing.notification.body'),
        },
        onPosition(coordinates) {
          setFailure(null);
          reportPosition(coordinates);
        },
        onFailure: setFailure,
      })
      .catch(error => {
        crashReports.recordError(error);
        return 'unavailable' as const;
      });
    setFailure(result === 'started' ? null : result);
    return result === 'started';
  });

  useEffect(() => {
    if (job) {
      return startInForeground(() => startSharing(job), location.hasPermission);
    }
    if (job === null) {
      location.stopSharing().catch(crashReports.recordError);
    }
  }, [job, location, crashReports]);

  return failure;
}
