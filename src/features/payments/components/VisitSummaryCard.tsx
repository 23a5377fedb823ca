import type {ServiceRequestDetail} from '../../../services/api';
import {IconTile, ListCard, Row, ServiceTile} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useServiceName} from '../../serviceTypes';
import {AddressRow} from './AddressRow';

interface VisitSummaryCardProps {
  serviceRequest: ServiceRequestDetail;
}

export function VisitSummaryCard({serviceRequest}: VisitSummaryCardProps) {
  const {service, units, date, startTime, endTime, property} = serviceRequest;
  const {formatDay, formatTimeRange} = useFormatters();
  const getServiceName = useServiceName();

  return (
    <ListCard>
      <Row
        leading={<ServiceTile drawing={service.illustration} />}
        title={getServiceName(service)}
        subtitle={units.map(unit => unit.roomLabel).join(', ')}
      />
      <Row
        leading={<IconTile icon="calendar-outline" tone="neutral" />}
        title={formatDay(date)}
        subtitle={formatTimeRange(startTime, endTime)}
      />
      <AddressRow property={property} />
    </ListCard>
  );
}
