import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod/v3';
import {useFieldSchemas} from '../../../shared/hooks/useFieldSchemas';

export const MAX_LINE_COUNT = 20;
export const MAX_NOTE_LENGTH = 500;
export const MAX_QUANTITY = 99;
export const EMPTY_LINE = {label: '', unitPrice: '', quantity: 1};

const MAX_LABEL_LENGTH = 80;
const MAX_UNIT_PRICE = 10_000_000_000;

export type ChargeFormControl = ReturnType<typeof useChargeForm>['control'];

export function useChargeForm() {
  const fields = useFieldSchemas();
  const lineSchema = z.object({
    label: fields.requiredText({max: MAX_LABEL_LENGTH}),
    unitPrice: fields.price({min: 1, max: MAX_UNIT_PRICE}),
    quantity: z.number(),
  });

  return useForm({
    resolver: zodResolver(
      z.object({
        lines: z.array(lineSchema),
        note: fields.optionalText({max: MAX_NOTE_LENGTH}),
      }),
    ),
    defaultValues: {lines: [EMPTY_LINE], note: ''},
  });
}
