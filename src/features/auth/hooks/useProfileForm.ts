import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {z} from 'zod/v3';
import {useFieldSchemas} from '../../../shared/hooks/useFieldSchemas';
import {useFormatters} from '../../../shared/hooks/useFormatters';

const MAX_NAME_LENGTH = 80;

export interface ProfileValues {
  name: string;
  phone: string;
}

/** The submitted `phone` is in E.164. */
export function useProfileForm({
  name,
  phone,
}: ProfileValues): UseFormReturn<ProfileValues> {
  const schemas = useFieldSchemas();
  const {formatPhone} = useFormatters();

  return useForm({
    resolver: zodResolver(
      z.object({
        name: schemas.requiredText({max: MAX_NAME_LENGTH}),
        phone: schemas.phone(),
      }),
    ),
    defaultValues: {name, phone: phone && formatPhone(phone)},
  });
}
