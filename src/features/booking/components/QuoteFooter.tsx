import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Quote} from '../../../services/api';
import {
  Button,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {spacing} from '../../../theme';
import type {Booking} from '../hooks/useBooking';

interface QuoteFooterProps {
  booking: Booking;
  canContinue: boolean;
  onContinue: () => void;
}

/** Returns undefined while the quote is loading. */
function getNoQuoteReason({unitIds, serviceType, quoteQuery}: Booking) {
  if (unitIds.length === 0) {
    return 'chooseUnits';
  }
  if (!serviceType) {
    return 'chooseService';
  }
  if (quoteQuery.isPaused) {
    return 'offline';
  }
  return quoteQuery.isError ? 'failed' : undefined;
}

export function QuoteFooter({
  booking,
  canContinue,
  onContinue,
}: QuoteFooterProps) {
  const {t} = useTranslation();
  const quote = booking.quoteQuery.data;
  const reason = getNoQuoteReason(booking);
  const fallback = reason ? (
    <Text variant="caption">{t(`booking.quote.${reason}`)}</Text>
  ) : (
    <SkeletonGroup>
      <Skeleton width={72} height={18} />
      <Skeleton width={150} />
    </SkeletonGroup>
  );

  return (
    <View style={styles.footer}>
      <View aria-live="polite" style={styles.summary}>
        {quote ? <QuoteSummary quote={quote} /> : fallback}
      </View>
      <Button
        label={t('common.continue')}
        isDisabled={!canContinue}
        onPress={onContinue}
      />
    </View>
  );
}

interface QuoteSummaryProps {
  quote: Quote;
}

function QuoteSummary({quote}: QuoteSummaryProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const visitCharge = quote.priceLines.find(
    line => line.kind === 'visit_charge',
  )?.amount;

  return (
    <>
      <Text variant="title">{formatMoney(quote.total)}</Text>
      <Text variant="caption">
        {visitCharge
          ? t('booking.quote.visitCharge', {amount: formatMoney(visitCharge)})
          : t('serviceTypes.list.noVisitCharge')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  summary: {flex: 1},
});
