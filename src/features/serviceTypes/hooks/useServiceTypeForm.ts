import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod/v3';
import type {Illustration, ServiceTypeRead} from '../../../services/api';
import {useFieldSchemas} from '../../../shared/hooks/useFieldSchemas';
import {useFormatters} from '../../../shared/hooks/useFormatters';

const MAX_NAME_LENGTH = 60;
const MAX_AMOUNT = 10_000_000_000;

export function useServiceTypeForm(serviceType?: ServiceTypeRead) {
  const fields = useFieldSchemas();
  const {formatPriceInput} = useFormatters();

  return useForm({
    resolver: zodResolver(
      z.object({
        name: fields.requiredText({max: MAX_NAME_LENGTH}),
        basePrice: fields.price({max: MAX_AMOUNT}),
        visitCharge: fields.price({max: MAX_AMOUNT}),
        illustration: z.custom<Illustration>(),
        active: z.boolean(),
      }),
    ),
    defaultValues: {
      name: serviceType?.name ?? '',
      basePrice: serviceType ? formatPriceInput(serviceType.basePrice) : '',
      visitCharge: serviceType ? formatPriceInput(serviceType.visitCharge) : '',
      illustration: serviceType?.illustration ?? 'repair',
      active: serviceType?.active ?? true,
    },
  });
}
