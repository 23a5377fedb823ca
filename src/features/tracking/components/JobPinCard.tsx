import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Card,
  Divider,
  Note,
  Row,
  ServiceTile,
  TextLink,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {getFirstName, joinDetails} from '../../../shared/utils/text.utils';
import {useServiceName} from '../../serviceTypes';
import {PIN_APPEARANCES, type MapJob} from '../utils/staffMap.utils';

interface JobPinCardProps {
  job: MapJob;
  /** Every job that shares the pin, including `job`. */
  siteJobs: MapJob[];
  onSelectJob: (requestId: string) => void;
}

export function JobPinCard({job, siteJobs, onSelectJob}: JobPinCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatSlot} = useFormatters();
  const getServiceName = useServiceName();
  const isUnassigned = job.status === 'pending';
  const jobIndex = siteJobs.indexOf(job);
  const nextJob = siteJobs[(jobIndex + 1) % siteJobs.length];

  return (
    <Card>
      <Row
        leading={<ServiceTile drawing={job.service.illustration} />}
        title={getServiceName(job.service)}
        subtitle={job.customerName}
        numberOfLines={2}
        trailing={
          <Badge
            label={t(`tracking.map.pins.${job.pinKind}`)}
            tone={PIN_APPEARANCES[job.pinKind].tone}
          />
        }
      />
      <Divider />
      <Note
        icon="time-outline"
        text={joinDetails(
          formatSlot(job),
          getFirstName(job.engineerName ?? ''),
        )}
        trailing={
          <TextLink
            label={t(
              isUnassigned ? 'tracking.map.assign' : 'tracking.map.openJob',
            )}
            onPress={() =>
              navigation.navigate(isUnassigned ? 'Assign' : 'RequestDetail', {
                requestId: job.id,
              })
            }
          />
        }
      />
      {siteJobs.length > 1 && (
        <>
          <Divider />
          <Note
            icon="layers-outline"
            text={t('tracking.map.jobPosition', {
              current: jobIndex + 1,
              total: siteJobs.length,
            })}
            trailing={
              <TextLink
                label={t('tracking.map.nextJob')}
                onPress={() => onSelectJob(nextJob.id)}
              />
            }
          />
        </>
      )}
    </Card>
  );
}
