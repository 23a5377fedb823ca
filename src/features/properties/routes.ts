import type {FeatureRoute} from '../../shared/navigation';

export type PropertiesParamList = {
  Properties: undefined;
  PropertyDetail: {propertyId: string};
  PropertyEdit: {propertyId?: string; ownerId?: string};
  UnitDetail: {unitId: string};
  UnitEdit: {propertyId: string; unitId?: string};
};

export const propertiesRoutes: FeatureRoute[] = [];
