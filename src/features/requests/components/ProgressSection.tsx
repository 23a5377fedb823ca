import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Card,
  Divider,
  Row,
  SectionHeader,
} from '../../../shared/components';
import {findDueCharge} from '../../extraCharges';
import {LiveTrackingSection} from '../../tracking';
import {useIsOffice} from '../hooks/useIsOffice';
import type {ServiceRequestProps} from '../requests.types';
import {isTooLateToReschedule} from '../utils/status.utils';
import {CallOfficeButton} from './CallOfficeButton';
import {RequestTimeline} from './RequestTimeline';
import {StatusHeading} from './StatusHeading';

export function ProgressSection({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const {status, cancellationReason} = serviceRequest;
  const progress = (
    <>
      {status !== 'cancelled' && (
        <EngineerRow serviceRequest={serviceRequest} />
      )}
      <Divider />
      <RequestTimeline serviceRequest={serviceRequest} />
    </>
  );

  if (status === 'on_the_way') {
    return (
      <LiveTrackingSection serviceRequest={serviceRequest}>
        {progress}
      </LiveTrackingSection>
    );
  }
  if (status === 'completed') {
    return (
      <>
        <SectionHeader title={t('requests.detail.progress')} />
        <Card>{progress}</Card>
      </>
    );
  }
  return (
    <Card>
      <StatusHeading
        serviceRequest={serviceRequest}
        stage={
          status === 'cancelled'
            ? `cancelled.${cancellationReason ?? 'office'}`
            : status
        }
      />
      {progress}
    </Card>
  );
}

function EngineerRow({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const isOffice = useIsOffice();
  const {engineerName, needsFollowUp} = serviceRequest;
  // A due charge replaces ClosedRequestFooter with the footer that pays it.
  const hasCallButtonInFooter = needsFollowUp && !findDueCharge(serviceRequest);
  const hasCallButtonInVisitSection = isTooLateToReschedule(serviceRequest);
  const hasCallButton =
    !isOffice && !hasCallButtonInFooter && !hasCallButtonInVisitSection;

  if (engineerName === null) {
    return null;
  }
  return (
    <Row
      leading={<Avatar name={engineerName} />}
      title={engineerName || t('common.deletedAccount')}
      subtitle={t(
        isOffice ? 'requests.detail.engineer' : 'requests.detail.yourEngineer',
      )}
      numberOfLines={isOffice ? 2 : 1}
      accessory={hasCallButton && <CallOfficeButton />}
    />
  );
}
