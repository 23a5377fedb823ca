import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import type {ServiceTypeRead} from '../../../services/api';
import {Card, SectionHeader} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {opacity, spacing} from '../../../theme';
import {ServiceSummary} from '../../serviceTypes';

// Leaves the third card partly visible on a phone, which shows that the strip scrolls.
const CARD_WIDTH = 130;

interface ServiceShortcutsSectionProps {
  serviceTypes: ServiceTypeRead[];
}

export function ServiceShortcutsSection({
  serviceTypes,
}: ServiceShortcutsSectionProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatMoney} = useFormatters();
  const {isOffline} = useOfflineStatus();
  const width = CARD_WIDTH * Math.max(1, useWindowDimensions().fontScale);

  const openNewRequest = (serviceTypeId: string) =>
    navigation.navigate('NewRequest', {serviceTypeId});

  return (
    <>
      <SectionHeader title={t('properties.bookService')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}>
        {serviceTypes.map(serviceType => (
          <Card
            key={serviceType.id}
            onPress={
              isOffline ? undefined : () => openNewRequest(serviceType.id)
            }
            style={[styles.card, isOffline && styles.disabled, {width}]}>
            <ServiceSummary
              serviceType={serviceType}
              priceText={t('home.pricePerUnit', {
                price: formatMoney(serviceType.basePrice),
              })}
            />
          </Card>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the screen margin, so the cards scroll to the edge of the display.
  strip: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  content: {gap: 10, paddingHorizontal: spacing.lg},
  card: {paddingHorizontal: spacing.sm, paddingVertical: spacing.sm},
  disabled: {opacity: opacity.disabled},
});
