import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Screen, Text, TextLink} from '../../../shared/components';
import {spacing} from '../../../theme';
import {NoPropertiesState} from '../../properties';
import type {Booking} from '../hooks/useBooking';
import {PropertyPicker} from './PropertyPicker';
import {QuoteFooter} from './QuoteFooter';
import {RestoredDraftNotice} from './RestoredDraftNotice';
import {ServiceSection} from './ServiceSection';
import {UnitsSection} from './UnitsSection';

interface SelectionStepProps {
  header: ReactNode;
  booking: Booking;
  onContinue: () => void;
  onStartOver: () => void;
}

export function SelectionStep({
  header,
  booking,
  onContinue,
  onStartOver,
}: SelectionStepProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {property, properties, updateDraft} = booking;
  const {ownerId, isFollowUp} = booking.scope;
  // A follow-up is at the property of the original job.
  const canChangeProperty = !isFollowUp;

  const handleAddProperty = () =>
    navigation.navigate('PropertyEdit', {ownerId, isForBooking: true});

  if (!property) {
    return (
      <Screen header={header}>
        <NoPropertiesState onAdd={handleAddProperty} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <QuoteFooter
          booking={booking}
          canContinue={booking.quoteBody !== undefined}
          onContinue={onContinue}
        />
      }>
      {booking.isRestored && <RestoredDraftNotice onStartOver={onStartOver} />}
      <View style={styles.headingRow}>
        <Text role="heading" variant="title" style={styles.heading}>
          {t('booking.selection.heading')}
        </Text>
        {canChangeProperty && (
          <TextLink
            label={t('properties.title')}
            onPress={() => navigation.navigate('Properties', {ownerId})}
          />
        )}
      </View>
      {canChangeProperty && (
        <PropertyPicker
          properties={properties}
          value={property}
          onChange={propertyId => updateDraft({propertyId, unitIds: null})}
          onAdd={handleAddProperty}
        />
      )}
      <UnitsSection booking={booking} propertyId={property.id} />
      <ServiceSection booking={booking} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headingRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  heading: {flex: 1},
});
