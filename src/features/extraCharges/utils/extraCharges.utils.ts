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

/** Only the quote of a "Pay on site" booking has a service line. */
export function getChargeTitleKey({lines}: ExtraChargeRead) {
  return lines.some(line => line.kind === 'service')
    ? 'extraCharges.payOnSite'
    : 'extraCharges.title';
}

export function summarizeLines({lines}: ExtraChargeRead): string {
  return lines
    .filter(line => line.kind !== 'visit_charge')
    .map(line => line.label)
    .join(' + ');
}
