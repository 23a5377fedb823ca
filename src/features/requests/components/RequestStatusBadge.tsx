import {useTranslation} from 'react-i18next';
import type {ServiceRequestSummary} from '../../../services/api';
import {Badge, StatusBadge} from '../../../shared/components';
import {getUnresolvedOutcome} from '../utils/status.utils';

interface RequestStatusBadgeProps {
  serviceRequest: ServiceRequestSummary;
}

/** A completed request reads "Job done" only when its outcome is `resolved`. */
export function RequestStatusBadge({serviceRequest}: RequestStatusBadgeProps) {
  const {t} = useTranslation();
  const outcome = getUnresolvedOutcome(serviceRequest);

  if (outcome) {
    return (
      <Badge tone="warning" label={t(`requests.outcome.${outcome}.label`)} />
    );
  }
  return <StatusBadge status={serviceRequest.status} />;
}
