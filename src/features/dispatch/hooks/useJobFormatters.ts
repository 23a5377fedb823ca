import {useTranslation} from 'react-i18next';
import type {EngineerFit, ServiceRequestSummary} from '../../../services/api';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useServiceName} from '../../serviceTypes';

export function useJobFormatters() {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const getServiceName = useServiceName();

  function formatJobTitle({service, unitIds}: ServiceRequestSummary): string {
    const unitCountText = t('common.unitCount', {count: unitIds.length});
    return joinDetails(getServiceName(service), unitCountText);
  }

  function formatFit({jobCount, distanceMeters}: EngineerFit): string {
    const distance = formatDistance(distanceMeters);
    return jobCount === 0
      ? t('dispatch.fit.noJobs', {distance})
      : t('dispatch.fit.jobs', {count: jobCount, distance});
  }

  return {formatJobTitle, formatFit};
}
