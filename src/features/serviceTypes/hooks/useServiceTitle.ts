import {useTranslation} from 'react-i18next';
import type {ServiceRequestSummary} from '../../../services/api';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useServiceName} from './useServiceName';

export function useServiceTitle({
  service,
  unitIds,
}: ServiceRequestSummary): string {
  const {t} = useTranslation();
  const getServiceName = useServiceName();

  return joinDetails(
    getServiceName(service),
    t('common.unitCount', {count: unitIds.length}),
  );
}
