import type {FieldValues} from 'react-hook-form';
import {useFormatters} from '../../hooks/useFormatters';
import {CalendarSheet} from '../overlays/CalendarSheet';
import type {FormPickerFieldProps} from './form.types';
import {PickerField} from './PickerField';
import {usePickerField} from './usePickerField';

interface FormDateFieldProps<
  Values extends FieldValues,
  Output,
> extends FormPickerFieldProps<Values, Output> {
  minDate?: string;
}

export function FormDateField<Values extends FieldValues, Output>({
  minDate,
  ...pickerProps
}: FormDateFieldProps<Values, Output>) {
  const {formatDate} = useFormatters();
  const {value, fieldProps, sheetProps} = usePickerField(pickerProps);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value ? formatDate(value, 'dayMonthYear') : undefined}
      />
      <CalendarSheet {...sheetProps} minDate={minDate} />
    </>
  );
}
