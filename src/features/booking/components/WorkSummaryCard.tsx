import {useTranslation} from 'react-i18next';
import {
  Card,
  Row,
  ServiceTile,
  Text,
  TextLink,
} from '../../../shared/components';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useServiceName} from '../../serviceTypes';
import type {Booking} from '../hooks/useBooking';

interface WorkSummaryCardProps {
  booking: Booking;
  onChange: () => void;
}

/** Displays the choices of the steps that a prefilled booking skips. */
export function WorkSummaryCard({booking, onChange}: WorkSummaryCardProps) {
  const {t} = useTranslation();
  const getServiceName = useServiceName();
  const {serviceType, property, propertyUnits, unitIds, draft} = booking;
  const roomLabels = propertyUnits
    .filter(unit => unitIds.includes(unit.id))
    .map(unit => unit.roomLabel);

  return (
    serviceType && (
      <Card>
        <Row
          leading={<ServiceTile drawing={serviceType.illustration} />}
          title={getServiceName(serviceType)}
          subtitle={joinDetails(property?.label, roomLabels.join(', '))}
          numberOfLines={2}
          accessory={
            <TextLink label={t('booking.schedule.change')} onPress={onChange} />
          }
        />
        <Text variant="caption" numberOfLines={2}>
          {draft.description}
        </Text>
      </Card>
    )
  );
}
