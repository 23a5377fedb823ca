import {BOOKING_ROLES, type FeatureRoute} from '../../shared/navigation';
import {PropertiesScreen} from './screens/PropertiesScreen';
import {PropertyDetailScreen} from './screens/PropertyDetailScreen';
import {PropertyEditScreen} from './screens/PropertyEditScreen';
import {UnitDetailScreen} from './screens/UnitDetailScreen';
import {UnitEditScreen} from './screens/UnitEditScreen';

/** With `isForBooking`, saving returns to New request and selects the new record there. */
export type PropertiesParamList = {
  Properties: {ownerId?: string} | undefined;
  PropertyDetail: {propertyId: string};
  PropertyEdit: {propertyId?: string; ownerId?: string; isForBooking?: boolean};
  UnitDetail: {unitId: string};
  UnitEdit: {propertyId: string; unitId?: string; isForBooking?: boolean};
};

export const propertiesRoutes: FeatureRoute[] = [
  {name: 'Properties', component: PropertiesScreen, roles: BOOKING_ROLES},
  {
    name: 'PropertyDetail',
    component: PropertyDetailScreen,
    roles: BOOKING_ROLES,
  },
  {name: 'PropertyEdit', component: PropertyEditScreen, roles: BOOKING_ROLES},
  {name: 'UnitDetail', component: UnitDetailScreen, roles: BOOKING_ROLES},
  {name: 'UnitEdit', component: UnitEditScreen, roles: BOOKING_ROLES},
];
