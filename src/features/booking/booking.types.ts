import type {
  PropertyRead,
  ServiceRequestDetail,
  ServiceTypeRead,
  UnitRead,
} from '../../services/api';

export interface Preselection {
  serviceTypeId?: string;
  propertyId?: string;
  /** A unit of `propertyId` that replaces the selected ones. */
  unitId?: string;
  /** A new unit of `propertyId` that is added to the selected ones. */
  addedUnitId?: string;
}

/** Whom a booking is for, and what it starts from. Each scope has its own draft. */
export interface BookingScope {
  /** Undefined for the signed-in customer. */
  ownerId: string | undefined;
  source: ServiceRequestDetail | undefined;
  isFollowUp: boolean;
}

export interface BookingDraft {
  propertyId: string | null;
  /** Null until the user chooses, so that a property's only unit can be preselected. */
  unitIds: string[] | null;
  serviceTypeId: string | null;
  description: string;
  slotId: string | null;
  isContractUsed: boolean;
  isPaidOnSite: boolean;
  /**
   * Set by the first attempt and kept through later edits. The server stores at most one request
   * per key, so a draft cannot be booked twice.
   */
  idempotencyKey: string | null;
}

export interface BookingCatalog {
  properties: PropertyRead[];
  units: UnitRead[];
  serviceTypes: ServiceTypeRead[];
}

/** The records that a draft refers to, without those that no longer exist. */
export interface BookingSelection {
  property: PropertyRead | undefined;
  propertyUnits: UnitRead[];
  unitIds: string[];
  offeredServiceTypes: ServiceTypeRead[];
  serviceType: ServiceTypeRead | undefined;
}
