import type {ServiceRequestSummary} from '../../../services/api';
import {Row, ServiceTile} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {RequestStatusBadge} from '../../requests';
import {useServiceName} from '../../serviceTypes';
import {formatAddressLine} from '../utils/address.utils';

interface JobRowProps {
  job: ServiceRequestSummary;
  /** For a row whose section title is not its date. */
  hasDate?: boolean;
  onPress: () => void;
}

export function JobRow({job, hasDate = false, onPress}: JobRowProps) {
  const {formatSlot, formatTimeRange} = useFormatters();
  const getServiceName = useServiceName();
  const time = hasDate
    ? formatSlot(job)
    : formatTimeRange(job.startTime, job.endTime);
  const hasDefaultStatus =
    job.status === 'assigned' || job.outcome === 'resolved';

  return (
    <Row
      leading={<ServiceTile drawing={job.service.illustration} />}
      title={joinDetails(time, getServiceName(job.service))}
      subtitle={formatAddressLine(job.property.addressText)}
      numberOfLines={2}
      trailing={
        !hasDefaultStatus && <RequestStatusBadge serviceRequest={job} />
      }
      hasChevron={hasDefaultStatus}
      onPress={onPress}
    />
  );
}
