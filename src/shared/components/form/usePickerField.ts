import {useController, type FieldValues} from 'react-hook-form';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {FormPickerFieldProps} from './form.types';

/** Binds a PickerField and its sheet to one form value. */
export function usePickerField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: FormPickerFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  const {isOpen, open, close} = useDisclosure();

  return {
    value: field.value,
    fieldProps: {
      ...labelProps,
      error: fieldState.error?.message,
      onPress: open,
    },
    sheetProps: {
      title: labelProps.label,
      isOpen,
      onClose: close,
      value: field.value,
      onChange: field.onChange,
    },
  };
}
