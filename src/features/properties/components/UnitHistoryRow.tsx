import {useNavigation} from '@react-navigation/native';
import type {ServiceRequestSummary} from '../../../services/api';
import {Row, ServiceTile, StatusBadge} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useServiceName} from '../../serviceTypes';

interface UnitHistoryRowProps {
  serviceRequest: ServiceRequestSummary;
}

export function UnitHistoryRow({serviceRequest}: UnitHistoryRowProps) {
  const navigation = useNavigation();
  const {formatDay} = useFormatters();
  const getServiceName = useServiceName();
  const {id, service, status, outcome, date, workNotes} = serviceRequest;

  return (
    <Row
      leading={<ServiceTile drawing={service.illustration} />}
      title={getServiceName(service)}
      subtitle={joinDetails(formatDay(date), workNotes)}
      numberOfLines={3}
      trailing={
        outcome !== 'resolved' && (
          <StatusBadge status={status} outcome={outcome} />
        )
      }
      hasChevron={outcome === 'resolved'}
      onPress={() => navigation.navigate('RequestDetail', {requestId: id})}
    />
  );
}
