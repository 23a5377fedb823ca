import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../../services/api';
import {Screen, SubmitButton, Text, ValueRow} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {SlotPicker} from '../../slots';
import type {Booking} from '../hooks/useBooking';
import type {BookingSubmission} from '../hooks/useBookingSubmission';
import {PaymentChoiceSection} from './PaymentChoiceSection';
import {PriceSection} from './PriceSection';
import {WorkSummaryCard} from './WorkSummaryCard';

interface ScheduleStepProps {
  header: ReactNode;
  booking: Booking;
  submission: BookingSubmission;
  onChangeWork: () => void;
}

export function ScheduleStep({
  header,
  booking,
  submission,
  onChangeWork,
}: ScheduleStepProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {scope, draft, slotsQuery, quoteQuery, updateDraft} = booking;
  const quote = quoteQuery.data;
  const hasNewPrice =
    getErrorCode(submission.error) === 'price_changed' &&
    !quoteQuery.isFetching;
  const isForCaller = scope.ownerId !== undefined;
  const isFree = scope.isFollowUp || quote?.total === 0;

  function handleSlotChange(slotId: string | null) {
    submission.clearError();
    updateDraft({slotId});
  }

  return (
    <Screen
      header={header}
      onRefresh={() =>
        Promise.all([slotsQuery.refetch(), quoteQuery.refetch()])
      }
      footer={
        <>
          {hasNewPrice && quote && (
            <ValueRow
              variant="heading"
              label={t('booking.schedule.newTotal')}
              value={formatMoney(quote.total)}
            />
          )}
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
      }>
      {scope.source && (
        <WorkSummaryCard booking={booking} onChange={onChangeWork} />
      )}
      <Text role="heading" variant="title">
        {t('booking.schedule.heading')}
      </Text>
      <SlotPicker
        query={slotsQuery}
        selectedSlotId={draft.slotId}
        onChange={handleSlotChange}
      />
      {isForCaller && !isFree && (
        <PaymentChoiceSection
          isPaidOnSite={draft.isPaidOnSite}
          onChange={isPaidOnSite => updateDraft({isPaidOnSite})}
        />
      )}
      <PriceSection booking={booking} isFree={isFree} />
    </Screen>
  );
}
