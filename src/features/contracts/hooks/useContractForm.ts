import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';

export const MAX_VISIT_COUNT = 365;
const MAX_UNIT_COUNT = 100;

export interface ContractTerms {
  unitIds: string[];
  startDate: string;
  /** Empty for the server's default of one year. */
  endDate: string;
  visitsIncluded: number;
  visitsUsed: number;
}

export function useContractForm(defaultValues: ContractTerms) {
  const {t} = useTranslation();
  const schema = z
    .object({
      unitIds: z
        .array(z.string())
        .min(1, t('contracts.unitsRequired'))
        .max(
          MAX_UNIT_COUNT,
          t('contracts.form.tooManyUnits', {max: MAX_UNIT_COUNT}),
        ),
      startDate: z.string(),
      endDate: z.string(),
      visitsIncluded: z.number(),
      visitsUsed: z.number(),
    })
    .refine(({startDate, endDate}) => endDate === '' || endDate >= startDate, {
      path: ['endDate'],
      message: t('errors.codes.invalid_period'),
    });

  return useForm<ContractTerms>({resolver: zodResolver(schema), defaultValues});
}
