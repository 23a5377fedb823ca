import type {ReactElement} from 'react';
import type {ServiceRequestDetail} from '../../../services/api';
import {ExtraChargeFooter, findDueCharge} from '../../extraCharges';
import {AssignButton} from '../components/AssignButton';
import {ClosedRequestFooter} from '../components/ClosedRequestFooter';
import {FollowUpFooter} from '../components/FollowUpFooter';
import {UnpaidRequestFooter} from '../components/UnpaidRequestFooter';
import {OPEN_STATUSES} from '../utils/status.utils';
import {useIsOffice} from './useIsOffice';

/** Returns null when the request has no action for this user, so that Screen draws no bar. */
export function useRequestFooter(
  serviceRequest: ServiceRequestDetail,
): ReactElement | null {
  const isOffice = useIsOffice();
  const {status, allowedTransitions, canReassign, needsFollowUp} =
    serviceRequest;
  const dueCharge = findDueCharge(serviceRequest);

  if (status === 'pending_payment') {
    return <UnpaidRequestFooter serviceRequest={serviceRequest} />;
  }
  if (!isOffice && dueCharge) {
    return <ExtraChargeFooter key={dueCharge.id} extraCharge={dueCharge} />;
  }
  if (canReassign || allowedTransitions.includes('assigned')) {
    return <AssignButton serviceRequest={serviceRequest} />;
  }
  if (isOffice && needsFollowUp) {
    return <FollowUpFooter serviceRequest={serviceRequest} />;
  }
  return OPEN_STATUSES.includes(status) ? null : (
    <ClosedRequestFooter serviceRequest={serviceRequest} />
  );
}
