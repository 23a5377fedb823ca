import {useTranslation} from 'react-i18next';
import type {ServiceRequestSummary} from '../../../services/api';
import {
  Card,
  Row,
  SegmentedProgress,
  ServiceTile,
  StatusBadge,
} from '../../../shared/components';
import {useStackNavigation} from '../../../shared/navigation';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useServiceName} from '../../serviceTypes';
import {OPEN_STATUSES, PROGRESS_STATUSES} from '../utils/status.utils';
import {RequestCardFootnote} from './RequestCardFootnote';

interface RequestCardProps {
  serviceRequest: ServiceRequestSummary;
}

export function RequestCard({serviceRequest}: RequestCardProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const getServiceName = useServiceName();
  const {id, status, outcome, service, property, unitIds} = serviceRequest;
  const isConfirmedAndOpen =
    status !== 'pending_payment' && OPEN_STATUSES.includes(status);

  return (
    <Card onPress={() => navigation.navigate('RequestDetail', {requestId: id})}>
      <Row
        leading={<ServiceTile drawing={service.illustration} />}
        title={getServiceName(service)}
        subtitle={joinDetails(
          property.label,
          t('common.unitCount', {count: unitIds.length}),
        )}
        numberOfLines={2}
        trailing={<StatusBadge status={status} outcome={outcome} />}
      />
      {isConfirmedAndOpen && (
        <SegmentedProgress
          current={PROGRESS_STATUSES.indexOf(status) + 1}
          total={PROGRESS_STATUSES.length}
        />
      )}
      <RequestCardFootnote serviceRequest={serviceRequest} />
    </Card>
  );
}
