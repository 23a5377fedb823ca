import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Grid, SectionHeader, SelectableCard} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {spacing} from '../../../theme';
import {ServiceSummary} from '../../serviceTypes';
import type {Booking} from '../hooks/useBooking';
import {NoServicesState} from './NoServicesState';

interface ServiceSectionProps {
  booking: Booking;
}

export function ServiceSection({booking}: ServiceSectionProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();

  if (booking.offeredServiceTypes.length === 0) {
    return <NoServicesState isForCaller={booking.isForCaller} />;
  }
  return (
    <>
      <SectionHeader title={t('booking.selection.service')} />
      <Grid columnCount={2}>
        {booking.offeredServiceTypes.map(serviceType => (
          <SelectableCard
            key={serviceType.id}
            variant="outlined"
            isSelected={serviceType.id === booking.serviceType?.id}
            onPress={() => booking.updateDraft({serviceTypeId: serviceType.id})}
            style={styles.card}>
            <ServiceSummary
              serviceType={serviceType}
              priceText={t('serviceTypes.pricePerUnit', {
                price: formatMoney(serviceType.basePrice),
              })}
            />
          </SelectableCard>
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
