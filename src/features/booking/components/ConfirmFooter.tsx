import {useTranslation} from 'react-i18next';
import {Note, SubmitButton, Text} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import type {Booking} from '../hooks/useBooking';
import type {BookingSubmission} from '../hooks/useBookingSubmission';

interface ConfirmFooterProps {
  booking: Booking;
  submission: BookingSubmission;
}

/** Repeats the slot and the total, because either can be scrolled out of view. */
export function ConfirmFooter({booking, submission}: ConfirmFooterProps) {
  const {t} = useTranslation();
  const {formatMoney, formatSlot} = useFormatters();
  const {slot, isForCaller, isFree} = booking;
  const quote = booking.quoteQuery.data;

  return (
    <>
      <Note
        icon="calendar-outline"
        text={slot ? formatSlot(slot) : t('booking.schedule.chooseSlot')}
        color={slot ? 'text' : 'secondaryText'}
        trailing={
          quote && <Text variant="heading">{formatMoney(quote.total)}</Text>
        }
      />
      <SubmitButton
        label={t(
          `booking.schedule.${isForCaller || isFree ? 'confirm' : 'confirmAndPay'}`,
        )}
        offlineMessage={t('booking.schedule.offline')}
        isDisabled={!submission.canSubmit && !submission.isPending}
        isLoading={submission.isPending}
        error={submission.error}
        onPress={submission.submitBooking}
      />
    </>
  );
}
