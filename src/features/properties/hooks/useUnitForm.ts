import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import type {UnitRead, UnitType} from '../../../services/api';
import {useFieldSchemas} from '../../../shared/hooks/useFieldSchemas';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {parseCapacityTons} from '../utils/unit.utils';
import {MAX_LABEL_LENGTH, MAX_NOTES_LENGTH} from './usePropertyForm';

const EXAMPLE_CAPACITY_TONS = 1.5;

export function useUnitForm(unit?: UnitRead) {
  const {t} = useTranslation();
  const fields = useFieldSchemas();
  const {formatNumber} = useFormatters();
  const schema = z.object({
    roomLabel: fields.requiredText({max: MAX_LABEL_LENGTH}),
    brand: fields.requiredText({max: MAX_LABEL_LENGTH}),
    unitType: z.custom<UnitType>(),
    capacityTons: z
      .string()
      .trim()
      .refine(
        text => text === '' || parseCapacityTons(text) !== null,
        t('properties.unit.capacityInvalid', {
          example: formatNumber(EXAMPLE_CAPACITY_TONS),
        }),
      )
      .transform(parseCapacityTons),
    notes: fields.optionalText({max: MAX_NOTES_LENGTH}),
  });

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      roomLabel: unit?.roomLabel ?? '',
      brand: unit?.brand ?? '',
      unitType: unit?.unitType ?? 'split',
      capacityTons: unit?.capacityTons
        ? formatNumber(unit.capacityTons, {
            useGrouping: false,
            maximumFractionDigits: 2,
          })
        : '',
      notes: unit?.notes ?? '',
    },
  });
}

export type UnitFormControl = ReturnType<typeof useUnitForm>['control'];
