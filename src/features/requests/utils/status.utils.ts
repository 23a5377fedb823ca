import type {
  Outcome,
  RequestStatus,
  ServiceRequestDetail,
  ServiceRequestSummary,
} from '../../../services/api';
import type {IconName} from '../../../shared/components';

export const OPEN_STATUSES: RequestStatus[] = [
  'pending_payment',
  'pending',
  'assigned',
  'on_the_way',
  'in_progress',
];

/** The statuses that a paid request passes through, in order. */
export const PROGRESS_STATUSES: RequestStatus[] = [
  'pending',
  'assigned',
  'on_the_way',
  'in_progress',
  'completed',
];

export const OUTCOME_ICONS: Record<Outcome, IconName> = {
  resolved: 'checkmark-outline',
  follow_up_required: 'repeat-outline',
  no_access: 'lock-closed-outline',
  customer_cancelled: 'hand-left-outline',
};

export function getUnresolvedOutcome({
  outcome,
}: ServiceRequestSummary): Exclude<Outcome, 'resolved'> | null {
  return outcome === 'resolved' ? null : outcome;
}

export function isCustomerErased({
  customerName,
}: ServiceRequestSummary): boolean {
  return customerName === '';
}

/** True when the visit's date has passed and no engineer has set off. */
export function isOverdue(
  {status, date}: ServiceRequestSummary,
  currentDate: string,
): boolean {
  return (status === 'pending' || status === 'assigned') && date < currentDate;
}

/** True when the visit can still be cancelled, but only the office can move it. */
export function isTooLateToReschedule({
  canReschedule,
  allowedTransitions,
}: ServiceRequestDetail): boolean {
  return allowedTransitions.includes('cancelled') && !canReschedule;
}
