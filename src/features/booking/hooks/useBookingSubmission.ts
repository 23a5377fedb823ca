import {useTranslation} from 'react-i18next';
import {
  createIdempotencyKey,
  getErrorCode,
  type ServiceRequestDetail,
} from '../../../services/api';
import {useErrorToast} from '../../../shared/hooks/useErrorToast';
import {useToast} from '../../../shared/hooks/useToast';
import {useStackNavigation} from '../../../shared/navigation';
import {useCreateRequest} from '../../payments';
import type {Booking} from './useBooking';
import {useBookedRequestId} from './useBookingQueries';

export interface BookingSubmission {
  canSubmit: boolean;
  submitBooking: () => void;
  isPending: boolean;
  error: unknown;
  clearError: () => void;
  /** Set when an attempt was booked although its response never arrived. */
  bookedRequestId: string | undefined;
}

export function useBookingSubmission(booking: Booking): BookingSubmission {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const {mutate, isPending, error, reset} = useCreateRequest();
  const {draft, uploads, slot, quoteBody} = booking;
  const quote = booking.quoteQuery.data;
  const bookedRequestId = useBookedRequestId(
    isPending ? null : draft.idempotencyKey,
  );

  const body = quoteBody &&
    quote &&
    slot && {
      ...quoteBody,
      description: draft.description,
      photoKeys: uploads.keys,
      slotId: slot.id,
      expectedTotal: quote.total,
      isPaidOnSite: draft.isPaidOnSite,
    };

  function handleBooked({id, status}: ServiceRequestDetail) {
    navigation.replace(
      status === 'pending_payment' ? 'Payment' : 'BookingConfirmed',
      {requestId: id},
    );
    booking.discardDraft();
  }

  function handleError(failure: unknown) {
    const code = getErrorCode(failure);
    // The refetch after these refusals returns to step 1, which has no ErrorNotice.
    if (code === 'invalid_units' || code === 'service_unavailable') {
      reset();
      showErrorToast(failure);
    }
    if (code === 'photo_unavailable') {
      reset();
      uploads.uploadAgain();
      showToast(t('booking.problem.photosExpired'), 'info');
    }
  }

  function submitBooking() {
    if (!body) {
      return;
    }
    const idempotencyKey = draft.idempotencyKey ?? createIdempotencyKey();
    booking.updateDraft({idempotencyKey});
    mutate(
      {body, headers: {'Idempotency-Key': idempotencyKey}},
      {onSuccess: handleBooked, onError: handleError},
    );
  }

  return {
    canSubmit: body !== undefined,
    submitBooking,
    isPending,
    error,
    clearError: () => error && reset(),
    bookedRequestId,
  };
}
