import type {
  ExtraChargeRead,
  ServiceRequestDetail,
} from '../../../services/api';
import {isChargeDue} from '../../payments';

/** Returns the charge that the customer acts on next. An engineer is waiting for a proposed one. */
export function findDueCharge({
  extraCharges,
}: ServiceRequestDetail): ExtraChargeRead | undefined {
  return (
    extraCharges.find(charge => charge.status === 'proposed') ??
    extraCharges.find(isChargeDue)
  );
}

/** True for the quote of a "Pay on site" booking, as opposed to work that an engineer added. */
export function isVisitPrice({lines}: ExtraChargeRead): boolean {
  return lines.some(line => line.kind === 'service');
}

export function summarizeLines({lines}: ExtraChargeRead): string {
  return lines
    .filter(line => line.kind !== 'visit_charge')
    .map(line => line.label)
    .join(' + ');
}
