import type {ServiceRequestSummary} from '../../../services/api';
import {Row, ServiceTile, StatusBadge} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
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
  const serviceName = getServiceName(job.service);
  const timeRange = formatTimeRange(job.startTime, job.endTime);
  const address = formatAddressLine(job.property.addressText);
  const hasDefaultStatus =
    job.status === 'assigned' || job.outcome === 'resolved';

  return (
    <Row
      leading={<ServiceTile drawing={job.service.illustration} />}
      title={hasDate ? formatSlot(job) : joinDetails(timeRange, serviceName)}
      subtitle={hasDate ? `${serviceName}\n${address}` : address}
      numberOfLines={hasDate ? 3 : 2}
      trailing={
        !hasDefaultStatus && (
          <StatusBadge status={job.status} outcome={job.outcome} />
        )
      }
      hasChevron={hasDefaultStatus}
      onPress={onPress}
    />
  );
}
