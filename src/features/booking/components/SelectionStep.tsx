import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pill, PillBar, Screen, Text} from '../../../shared/components';
import {NoPropertiesState} from '../../properties';
import type {Booking} from '../hooks/useBooking';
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

  const handleAddProperty = () =>
    navigation.navigate('PropertyEdit', {ownerId, isForBooking: true});

  function handlePropertyChange(propertyId: string) {
    if (propertyId !== property?.id) {
      updateDraft({propertyId, unitIds: null});
    }
  }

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
      <Text role="heading" variant="title">
        {t('booking.selection.heading')}
      </Text>
      {!isFollowUp && (
        <PillBar
          options={properties.map(({id, label}) => ({value: id, label}))}
          value={property.id}
          onChange={handlePropertyChange}>
          <Pill
            icon="add"
            label={t('properties.addProperty')}
            onPress={handleAddProperty}
          />
          <Pill
            icon="settings-outline"
            label={t('booking.selection.manageProperties')}
            onPress={() => navigation.navigate('Properties', {ownerId})}
          />
        </PillBar>
      )}
      <UnitsSection booking={booking} propertyId={property.id} />
      <ServiceSection booking={booking} />
    </Screen>
  );
}
