import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PropertyRead} from '../../../services/api';
import {usePlatformServices} from '../../../services/platform';
import {Card, MapPin, Text} from '../../../shared/components';
import {spacing, useTheme} from '../../../theme';
import {useDeleteProperty} from '../hooks/useProperties';
import {RecordActions} from './RecordActions';
import {SiteNotes} from './SiteNotes';

interface PropertySummaryCardProps {
  property: PropertyRead;
}

export function PropertySummaryCard({property}: PropertySummaryCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isDark} = useTheme();
  const {MapView} = usePlatformServices();
  const deletion = useDeleteProperty();
  const {id, label, lat, lng} = property;
  const coordinates = {lat, lng};

  return (
    <Card style={styles.card}>
      <MapView
        label={t('properties.pin.map')}
        fitCoordinates={[coordinates]}
        markers={[
          {
            id,
            label,
            coordinates,
            children: <MapPin icon="home" tone="header" />,
          },
        ]}
        isDark={isDark}
        isInteractive={false}
        style={styles.map}
      />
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
