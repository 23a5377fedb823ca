import type {FieldValues} from 'react-hook-form';
import {OptionSheet, type Option} from '../overlays/OptionSheet';
import type {FormPickerFieldProps} from './form.types';
import {PickerField} from './PickerField';
import {usePickerField} from './usePickerField';

interface FormSelectFieldProps<
  Values extends FieldValues,
  Output,
> extends FormPickerFieldProps<Values, Output> {
  options: ReadonlyArray<Option<string | number | null>>;
}

export function FormSelectField<Values extends FieldValues, Output>({
  options,
  ...pickerProps
}: FormSelectFieldProps<Values, Output>) {
  const {value, fieldProps, sheetProps} = usePickerField(pickerProps);

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find(option => option.value === value)?.label}
      />
      <OptionSheet {...sheetProps} options={options} />
    </>
  );
}
