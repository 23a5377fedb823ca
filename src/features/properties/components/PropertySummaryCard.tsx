import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {PropertyRead} from '../../../services/api';
import {Card, Text} from '../../../shared/components';
import {spacing} from '../../../theme';
import {useDeleteProperty} from '../hooks/useProperties';
import {PropertyMap} from './PropertyMap';
import {RecordActions} from './RecordActions';
import {SiteNotes} from './SiteNotes';

interface PropertySummaryCardProps {
  property: PropertyRead;
}

export function PropertySummaryCard({property}: PropertySummaryCardProps) {
  const navigation = useNavigation();
  const deletion = useDeleteProperty();
  const {id, label} = property;

  return (
    <Card style={styles.card}>
      <PropertyMap properties={[property]} style={styles.map} />
      <Text variant="bodyStrong">{property.addressText}</Text>
      <SiteNotes site={property} />
      <RecordActions
        kind="property"
        id={id}
        label={label}
        deletion={deletion}
        onEdit={() => navigation.navigate('PropertyEdit', {propertyId: id})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden', paddingTop: 0},
  map: {height: 140, marginHorizontal: -spacing.lg},
});
