import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import type {PickerFieldProps} from './PickerField';
import type {TextFieldProps} from './TextField';

interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export type FormTextFieldProps<
  Values extends FieldValues,
  Output,
> = FormBinding<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

export type FormPickerFieldProps<
  Values extends FieldValues,
  Output,
> = FormBinding<Values, Output> &
  Omit<PickerFieldProps, 'valueText' | 'onPress' | 'error' | 'icon'>;
