import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {
  createIdempotencyKey,
  type QuoteCreate,
  type ServiceRequestDetail,
  type SlotRead,
} from '../../../services/api';
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {useFieldSchemas} from '../../../shared/hooks/useFieldSchemas';
import {useCreateRequest} from '../../payments';
import {useQuote} from '../../serviceTypes';

// Leaves room for the standard sentence within the 1000 characters of a description.
export const MAX_NOTE_LENGTH = 900;

export function useVisitBooking(
  order: QuoteCreate,
  onBooked: (requestId: string) => void,
) {
  const {t} = useTranslation();
  const fields = useFieldSchemas();
  // One key for the screen: after a lost response, another slot cannot book a second visit.
  const [idempotencyKey] = useState(createIdempotencyKey);
  const quoteQuery = useQuote(order.unitIds.length > 0 ? order : undefined);
  const form = useForm({
    resolver: zodResolver(
      z.object({note: fields.optionalText({max: MAX_NOTE_LENGTH})}),
    ),
    defaultValues: {note: ''},
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const mutation = useCreateRequest();

  function handleBooked({id}: ServiceRequestDetail) {
    disableDiscardGuard();
    onBooked(id);
  }

  function bookSlot(slot: SlotRead) {
    mutation.mutate(
      {
        headers: {'Idempotency-Key': idempotencyKey},
        body: {
          ...order,
          slotId: slot.id,
          description:
            `${t('contracts.schedule.description')}\n${form.getValues('note')}`.trim(),
          expectedTotal: quoteQuery.data?.total ?? 0,
        },
      },
      {onSuccess: handleBooked},
    );
  }

  return {form, quoteQuery, mutation, bookSlot};
}
