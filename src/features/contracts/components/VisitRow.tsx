import {useNavigation} from '@react-navigation/native';
import type {ServiceRequestSummary} from '../../../services/api';
import {IconTile, Row, StatusBadge} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {STATUS_TONES} from '../../../theme';

interface VisitRowProps {
  visit: ServiceRequestSummary;
}

export function VisitRow({visit}: VisitRowProps) {
  const navigation = useNavigation();
  const {formatDay, formatTimeRange} = useFormatters();
  const {id, status, outcome} = visit;
  const isUnresolved = outcome !== null && outcome !== 'resolved';

  return (
    <Row
      leading={
        isUnresolved ? (
          <IconTile icon="alert-circle-outline" tone="warning" />
        ) : (
          <IconTile
            icon={status === 'completed' ? 'checkmark' : 'calendar-outline'}
            tone={STATUS_TONES[status]}
          />
        )
      }
      title={formatDay(visit.date)}
      subtitle={
        visit.workNotes ?? formatTimeRange(visit.startTime, visit.endTime)
      }
      numberOfLines={2}
      trailing={<StatusBadge status={status} outcome={outcome} />}
      hasChevron={false}
      onPress={() => navigation.navigate('RequestDetail', {requestId: id})}
    />
  );
}
