import type {FieldValues} from 'react-hook-form';
import {useFormatters} from '../../hooks/useFormatters';
import type {FormTextFieldProps} from './form.types';
import {FormTextField} from './FormTextField';

/** Holds text in major units; the `price` field schema converts it to minor units. */
export function FormMoneyField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const {currencySymbol, formatMoney} = useFormatters();
  const isSymbolFirst = formatMoney(0).startsWith(currencySymbol);

  return (
    <FormTextField
      inputMode="decimal"
      // The iOS keypad has no return key; this adds a Done button above it.
      returnKeyType="done"
      prefix={isSymbolFirst ? currencySymbol : undefined}
      suffix={isSymbolFirst ? undefined : currencySymbol}
      {...props}
    />
  );
}
