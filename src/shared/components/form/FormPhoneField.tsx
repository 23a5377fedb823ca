import type {FieldValues} from 'react-hook-form';
import type {FormTextFieldProps} from './form.types';
import {FormTextField} from './FormTextField';

export function FormPhoneField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      inputMode="tel"
      autoComplete="tel"
      returnKeyType="done"
      autoCorrect={false}
      {...props}
    />
  );
}
