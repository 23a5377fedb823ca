import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import type {PropertyRead} from '../../../services/api';
import {useFieldSchemas} from '../../../shared/hooks/useFieldSchemas';
import {useFormatters} from '../../../shared/hooks/useFormatters';

export const MAX_LABEL_LENGTH = 40;
export const MAX_NOTES_LENGTH = 500;
const MAX_ADDRESS_LENGTH = 300;
const MAX_CONTACT_NAME_LENGTH = 80;

export function usePropertyForm(property?: PropertyRead) {
  const {t} = useTranslation();
  const fields = useFieldSchemas();
  const {formatPhone} = useFormatters();
  const schema = z
    .object({
      label: fields.requiredText({max: MAX_LABEL_LENGTH}),
      addressText: fields.requiredText({max: MAX_ADDRESS_LENGTH}),
      pin: z.object(
        {lat: z.number(), lng: z.number()},
        {message: t('properties.pin.required')},
      ),
      accessNotes: fields.optionalText({max: MAX_NOTES_LENGTH}),
      contactName: fields.optionalText({max: MAX_CONTACT_NAME_LENGTH}),
      contactPhone: fields.optionalPhone(),
    })
    .refine(({contactName, contactPhone}) => contactPhone || !contactName, {
      path: ['contactPhone'],
      message: t('properties.property.contactPhoneRequired'),
    });

  return useForm<z.input<typeof schema>, unknown, z.output<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: {
      label: property?.label ?? '',
      addressText: property?.addressText ?? '',
      pin: property && {lat: property.lat, lng: property.lng},
      accessNotes: property?.accessNotes ?? '',
      contactName: property?.contactName ?? '',
      contactPhone: property?.contactPhone
        ? formatPhone(property.contactPhone)
        : '',
    },
  });
}

export type PropertyFormControl = ReturnType<typeof usePropertyForm>['control'];
