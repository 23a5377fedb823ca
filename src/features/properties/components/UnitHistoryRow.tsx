import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ServiceRequestSummary} from '../../../services/api';
import {Badge, Row, ServiceTile, StatusBadge} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useServiceName} from '../../serviceTypes';

interface UnitHistoryRowProps {
  serviceRequest: ServiceRequestSummary;
}

export function UnitHistoryRow({serviceRequest}: UnitHistoryRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay} = useFormatters();
  const getServiceName = useServiceName();
  const {id, service, status, outcome, date, workNotes} = serviceRequest;

  function renderBadge() {
    if (outcome === null) {
      return <StatusBadge status={status} />;
    }
    return (
      outcome !== 'resolved' && (
        <Badge tone="warning" label={t(`requests.outcome.${outcome}.label`)} />
      )
    );
  }

  return (
    <Row
      leading={<ServiceTile drawing={service.illustration} />}
      title={getServiceName(service)}
      subtitle={joinDetails(formatDay(date), workNotes)}
      numberOfLines={3}
      trailing={renderBadge()}
      hasChevron={outcome === 'resolved'}
      onPress={() => navigation.navigate('RequestDetail', {requestId: id})}
    />
  );
}
