import {formatInOffsetOf} from '../../../src/app/utils/firmTime.utils';
import type {
  FirmConfig,
  PropertyRead,
  ServiceRequestDetail,
  ServiceTypeRead,
  SlotRead,
  UnitRead,
  UserRead,
} from '../../../src/services/api';
import {getDatePart} from '../../../src/shared/utils/date.utils';
import {
  buildConfig,
  buildProperty,
  buildServiceType,
  buildSlot,
  buildUnit,
  buildUser,
} from './builders';
import {addRecord, clearCollections, createCollection} from './collection';
import {buildServiceRequest} from './requestBuilders';

function buildInitialState() {
  return {
    config: buildConfig(),
    currentUser: buildUser(),
    isReachable: true,
    canOpenSockets: true,
  };
}

export const store = {
  ...buildInitialState(),
  users: createCollection<UserRead>(),
  properties: createCollection<PropertyRead>(),
  units: createCollection<UnitRead>(),
  serviceTypes: createCollection<ServiceTypeRead>(),
  slots: createCollection<SlotRead>(),
  serviceRequests: createCollection<ServiceRequestDetail>(),
};

export function resetStore(): void {
  clearCollections();
  Object.assign(store, buildInitialState());
}

export function getCurrentConfig(): FirmConfig {
  const currentTime = formatInOffsetOf(store.config.currentTime, Date.now());
  return {...store.config, currentTime, currentDate: getDatePart(currentTime)};
}

/** Returns a function that builds a record, stores it in `records` and returns it. */
export function createSeeder<Item>(
  records: Item[],
  buildRecord: (overrides?: Partial<Item>) => Item,
): (overrides?: Partial<Item>) => Item {
  return overrides => addRecord(records, buildRecord(overrides));
}

export const seedUser = createSeeder(store.users, buildUser);
export const seedProperty = createSeeder(store.properties, buildProperty);
export const seedUnit = createSeeder(store.units, buildUnit);
export const seedServiceType = createSeeder(
  store.serviceTypes,
  buildServiceType,
);
export const seedSlot = createSeeder(store.slots, buildSlot);
export const seedServiceRequest = createSeeder(
  store.serviceRequests,
  buildServiceRequest,
);
