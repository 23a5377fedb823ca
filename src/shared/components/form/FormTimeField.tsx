import type {FieldValues} from 'react-hook-form';
import {useFormatters} from '../../hooks/useFormatters';
import {TimeSheet} from '../overlays/TimeSheet';
import type {FormPickerFieldProps} from './form.types';
import {PickerField} from './PickerField';
import {usePickerField} from './usePickerField';

export function FormTimeField<Values extends FieldValues, Output>(
  props: FormPickerFieldProps<Values, Output>,
) {
  const {formatTime} = useFormatters();
  const {value, fieldProps, sheetProps} = usePickerField(props);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        valueText={value ? formatTime(value) : undefined}
      />
      <TimeSheet {...sheetProps} />
    </>
  );
}
