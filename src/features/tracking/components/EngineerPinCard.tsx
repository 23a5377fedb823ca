import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Location} from '../../../services/api';
import {
  Avatar,
  Card,
  Divider,
  Note,
  Row,
  SERVICE_DRAWINGS,
  StatusBadge,
  TextLink,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useServiceName} from '../../serviceTypes';
import {useTripProgress} from '../hooks/useTripProgress';
import type {MapJob} from '../utils/staffMap.utils';

interface EngineerPinCardProps {
  job: MapJob;
  location: Location;
}

export function EngineerPinCard({job, location}: EngineerPinCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTimeRange} = useFormatters();
  const getServiceName = useServiceName();
  const progress = useTripProgress(location, job.coordinates);
  const name = job.engineerName ?? '';

  return (
    <Card>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t('tracking.map.distance', progress)}
        numberOfLines={2}
        trailing={<StatusBadge status={job.status} />}
      />
      <Divider />
      <Note
        icon={SERVICE_DRAWINGS[job.service.illustration].outlineIcon}
        text={joinDetails(
          getServiceName(job.service),
          formatTimeRange(job.startTime, job.endTime),
        )}
        trailing={
          <TextLink
            label={t('tracking.map.openJob')}
            onPress={() =>
              navigation.navigate('RequestDetail', {requestId: job.id})
            }
          />
        }
      />
    </Card>
  );
}
