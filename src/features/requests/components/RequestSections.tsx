import {ExtraChargesSection, findDueCharge} from '../../extraCharges';
import {PaymentSection} from '../../payments';
import {useIsOffice} from '../hooks/useIsOffice';
import type {ServiceRequestProps} from '../requests.types';
import {CustomerCard} from './CustomerCard';
import {OutcomeCard} from './OutcomeCard';
import {ProblemCard} from './ProblemCard';
import {ProgressSection} from './ProgressSection';
import {RatingCard} from './RatingCard';
import {RelatedRequestsCard} from './RelatedRequestsCard';
import {VisitSection} from './VisitSection';
import {WorkReportSection} from './WorkReportSection';

export function RequestSections(props: ServiceRequestProps) {
  switch (props.serviceRequest.status) {
    case 'completed':
      return <CompletedSections {...props} />;
    case 'cancelled':
      return <CancelledSections {...props} />;
    default:
      return <OpenSections {...props} />;
  }
}

function OpenSections(props: ServiceRequestProps) {
  const {serviceRequest} = props;
  const isOffice = useIsOffice();
  // The engineer is on site, waiting for the customer's answer.
  const hasUrgentCharge =
    !isOffice &&
    serviceRequest.status === 'in_progress' &&
    findDueCharge(serviceRequest) !== undefined;

  return (
    <>
      {hasUrgentCharge && <ExtraChargesSection {...props} />}
      <ProgressSection {...props} />
      <CustomerCard {...props} />
      <VisitSection {...props} />
      <ProblemCard {...props} />
      <RelatedRequestsCard {...props} />
      {!hasUrgentCharge && <ExtraChargesSection {...props} />}
      <PaymentSection {...props} />
    </>
  );
}

function CompletedSections(props: ServiceRequestProps) {
  // After any other outcome, the engineer's explanation comes before the rating.
  const isResolved = props.serviceRequest.outcome === 'resolved';

  return (
    <>
      <OutcomeCard {...props} />
      <CustomerCard {...props} />
      <ExtraChargesSection {...props} />
      {isResolved && <RatingCard {...props} />}
      <WorkReportSection {...props} />
      <RelatedRequestsCard {...props} />
      {!isResolved && <RatingCard {...props} />}
      <PaymentSection {...props} />
      <VisitSection {...props} />
      <ProblemCard {...props} />
      <ProgressSection {...props} />
    </>
  );
}

function CancelledSections(props: ServiceRequestProps) {
  return (
    <>
      <ProgressSection {...props} />
      <PaymentSection {...props} />
      <VisitSection {...props} />
      <CustomerCard {...props} />
      <ProblemCard {...props} />
      <RelatedRequestsCard {...props} />
    </>
  );
}
