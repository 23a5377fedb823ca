import {useTranslation} from 'react-i18next';
import type {ServiceRequestDetail} from '../../../services/api';
import {
  ListCard,
  Note,
  Row,
  ServiceTile,
  TextLink,
} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useStackNavigation} from '../../../shared/navigation';
import {RescheduleSheet} from '../../requests';
import {useServiceTitle} from '../../serviceTypes';

interface JobSummaryCardProps {
  job: ServiceRequestDetail;
}

export function JobSummaryCard({job}: JobSummaryCardProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {formatSlot} = useFormatters();
  const title = useServiceTitle(job);
  const sheet = useDisclosure();

  return (
    <>
      <ListCard>
        <Row
          leading={<ServiceTile drawing={job.service.illustration} />}
          title={title}
          subtitle={`${job.customerName}\n${job.property.addressText}`}
          onPress={() =>
            navigation.navigate(
              'RequestDetail',
              {requestId: job.id},
              {pop: true},
            )
          }
        />
        <Note
          icon="time-outline"
          text={formatSlot(job)}
          trailing={
            job.canReschedule && (
              <TextLink
                label={t('dispatch.assign.reschedule')}
                onPress={sheet.open}
              />
            )
          }
        />
        {job.engineerName !== null && (
          <Note
            icon="person-outline"
            text={t('dispatch.assign.assignedTo', {name: job.engineerName})}
          />
        )}
      </ListCard>
      <RescheduleSheet
        serviceRequest={job}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
