import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, Text, TextLink, WrappingRow} from '../../../shared/components';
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
      <WrappingRow
        trailing={
          canChangeProperty && (
            <TextLink
              label={t('properties.title')}
              onPress={() => navigation.navigate('Properties', {ownerId})}
            />
          )
        }>
        <Text role="heading" variant="title">
          {t('booking.selection.heading')}
        </Text>
      </WrappingRow>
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
