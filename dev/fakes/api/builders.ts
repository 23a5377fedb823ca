import type {
  FirmConfig,
  PropertyRead,
  Role,
  ServiceTypeRead,
  SlotRead,
  UnitRead,
  UserRead,
} from '../../../src/services/api';

/** A Monday. Each test's clock starts at `START_TIME`. */
export const TODAY = '2027-04-12';
export const START_TIME = `${TODAY}T08:00:00+05:30`;

const NAMES_BY_ROLE: Record<Role, string> = {
  customer: 'Meera Rao',
  dispatcher: 'Kavya Menon',
  engineer: 'Arun Kumar',
  manager: 'Rohan Desai',
};

let idCount = 0;

export function createId(prefix: string): string {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

export function buildConfig(): FirmConfig {
  return {
    currency: 'INR',
    currencyExponent: 2,
    timeZone: 'Asia/Kolkata',
    currentDate: TODAY,
    currentTime: START_TIME,
    phoneRegion: 'IN',
    bookingWindowDays: 30,
    mapCenter: {lat: 12.9609, lng: 77.6387},
    firm: {
      name: 'Coolside Bengaluru',
      phone: '+918040001234',
      email: 'care@coolside.example',
      address: '48 Old Airport Road, Domlur',
    },
  };
}

/** The default `id` is the role's name, to which the other builders refer. */
export function buildUser({
  role = 'customer',
  ...overrides
}: Partial<UserRead> = {}): UserRead {
  return {
    id: role,
    role,
    name: NAMES_BY_ROLE[role],
    phone: '+919845012345',
    email: `${role}@coolside.example`,
    locale: 'en',
    deletionRequestedAt: null,
    createdAt: START_TIME,
    ...overrides,
  };
}

export function buildProperty(
  overrides: Partial<PropertyRead> = {},
): PropertyRead {
  return {
    id: createId('property'),
    ownerId: 'customer',
    label: 'Home',
    addressText: '14 Lake View Road, Indiranagar',
    lat: 12.9784,
    lng: 77.6408,
    accessNotes: null,
    contactName: null,
    contactPhone: null,
    unitCount: 0,
    ...overrides,
  };
}

export function buildUnit(overrides: Partial<UnitRead> = {}): UnitRead {
  return {
    id: createId('unit'),
    propertyId: 'property',
    brand: 'Daikin',
    unitType: 'split',
    capacityTons: 1.5,
    roomLabel: 'Living room',
    notes: null,
    lastServicedDate: null,
    ...overrides,
  };
}

export function buildServiceType(
  overrides: Partial<ServiceTypeRead> = {},
): ServiceTypeRead {
  return {
    id: createId('service-type'),
    name: 'AC repair',
    basePrice: 50_000,
    visitCharge: 20_000,
    active: true,
    kind: 'standard',
    illustration: 'repair',
    ...overrides,
  };
}

export function buildSlot(overrides: Partial<SlotRead> = {}): SlotRead {
  return {
    id: createId('slot'),
    date: TODAY,
    startTime: '09:00',
    endTime: '11:00',
    capacity: 4,
    booked: 0,
    ...overrides,
  };
}
