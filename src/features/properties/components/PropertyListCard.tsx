import {useNavigation} from '@react-navigation/native';
import type {PropertyRead} from '../../../services/api';
import {ListCard} from '../../../shared/components';
import {useUnits} from '../hooks/useUnits';
import {PropertyRow} from './PropertyRow';

interface PropertyListCardProps {
  properties: PropertyRead[];
  /** Omitted for the signed-in customer. */
  ownerId?: string;
}

export function PropertyListCard({properties, ownerId}: PropertyListCardProps) {
  const navigation = useNavigation();
  const units = useUnits({ownerId}).data;

  return (
    <ListCard>
      {properties.map(property => (
        <PropertyRow
          key={property.id}
          property={property}
          units={units}
          onPress={() =>
            navigation.navigate('PropertyDetail', {propertyId: property.id})
          }
        />
      ))}
    </ListCard>
  );
}
