import {useController, type FieldValues} from 'react-hook-form';
import type {FormTextFieldProps} from './form.types';
import {TextField} from './TextField';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});

  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
