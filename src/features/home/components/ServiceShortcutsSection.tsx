import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {ServiceTypeRead} from '../../../services/api';
import {Card, SectionHeader} from '../../../shared/components';
import {useFontScale} from '../../../shared/hooks/useFontScale';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {opacity, spacing} from '../../../theme';
import {ServiceSummary} from '../../serviceTypes';

const MIN_CARD_WIDTH = 110;
const CARD_GAP = 10;
// The visible part of the next card, which shows that the strip scrolls.
const NEXT_CARD_VISIBLE_WIDTH = 14;

/** Returns the width at which a whole number of cards fills the window. */
function calculateCardWidth(windowWidth: number, fontScale: number): number {
  const availableWidth = windowWidth - spacing.lg - NEXT_CARD_VISIBLE_WIDTH;
  const cardCount = Math.floor(
    availableWidth / (MIN_CARD_WIDTH * fontScale + CARD_GAP),
  );
  return availableWidth / Math.max(cardCount, 1) - CARD_GAP;
}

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
  const width = calculateCardWidth(useSafeAreaFrame().width, useFontScale());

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
  content: {gap: CARD_GAP, paddingHorizontal: spacing.lg},
  card: {paddingHorizontal: spacing.sm, paddingVertical: spacing.sm},
  disabled: {opacity: opacity.disabled},
});
