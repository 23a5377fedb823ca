import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, Text} from '../../../shared/components';
import {SlotPicker} from '../../slots';
import type {Booking} from '../hooks/useBooking';
import type {BookingSubmission} from '../hooks/useBookingSubmission';
import {ConfirmFooter} from './ConfirmFooter';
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
  const {scope, draft, slotsQuery, quoteQuery, updateDraft} = booking;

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
      footer={<ConfirmFooter booking={booking} submission={submission} />}>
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
      {booking.isForCaller && !booking.isFree && (
        <PaymentChoiceSection
          isPaidOnSite={draft.isPaidOnSite}
          onChange={isPaidOnSite => updateDraft({isPaidOnSite})}
        />
      )}
      <PriceSection booking={booking} />
    </Screen>
  );
}
