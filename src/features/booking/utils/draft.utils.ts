import {isOffered} from '../../serviceTypes';
import type {
  BookingCatalog,
  BookingDraft,
  BookingScope,
  BookingSelection,
  Preselection,
} from '../booking.types';

export function getDraftKey({
  ownerId,
  source,
  isFollowUp,
}: BookingScope): string {
  return [
    isFollowUp ? 'followUp' : 'booking',
    source?.id ?? ownerId ?? 'own',
  ].join(':');
}

export function buildInitialDraft({
  source,
  isFollowUp,
}: BookingScope): BookingDraft {
  return {
    propertyId: source?.propertyId ?? null,
    unitIds: source?.unitIds ?? null,
    serviceTypeId: source?.service.id ?? null,
    description: (isFollowUp ? source?.workNotes : source?.description) ?? '',
    slotId: null,
    isContractUsed: false,
    isPaidOnSite: false,
    idempotencyKey: null,
  };
}

function preselectUnitIds(
  draft: BookingDraft,
  {propertyId, unitId, addedUnitId}: Preselection,
): string[] | null {
  if (unitId) {
    return [unitId];
  }
  const isSameProperty = !propertyId || propertyId === draft.propertyId;
  const unitIds = isSameProperty ? draft.unitIds : null;

  return addedUnitId ? [...(unitIds ?? []), addedUnitId] : unitIds;
}

export function applyPreselection(
  draft: BookingDraft,
  preselection: Preselection,
): BookingDraft {
  return {
    ...draft,
    serviceTypeId: preselection.serviceTypeId ?? draft.serviceTypeId,
    propertyId: preselection.propertyId ?? draft.propertyId,
    unitIds: preselectUnitIds(draft, preselection),
  };
}

export function resolveSelection(
  draft: BookingDraft,
  {properties, units, serviceTypes}: BookingCatalog,
  isFollowUp: boolean,
): BookingSelection {
  const property =
    properties.find(({id}) => id === draft.propertyId) ?? properties.at(0);
  const propertyUnits = units.filter(unit => unit.propertyId === property?.id);
  const unitIds = propertyUnits
    .map(unit => unit.id)
    .filter(id => draft.unitIds?.includes(id) ?? propertyUnits.length === 1);
  const offeredServiceTypes = serviceTypes.filter(serviceType =>
    isFollowUp ? serviceType.kind === 'follow_up' : isOffered(serviceType),
  );
  const serviceType = offeredServiceTypes.find(
    ({id}) => isFollowUp || id === draft.serviceTypeId,
  );

  return {property, propertyUnits, unitIds, offeredServiceTypes, serviceType};
}
