import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {typography} from '../../../theme';
import {useFontScale} from '../../hooks/useFontScale';
import {countCodePoints} from '../../utils/text.utils';
import {Text} from '../ui/Text';
import {Field, type FieldLabelProps} from './Field';
import {Input, type InputProps} from './Input';
import {InputFrame} from './InputFrame';

const MULTILINE_MIN_HEIGHT = 104;

const NEXT_FIELD_PROPS: InputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export interface TextFieldProps
  extends FieldLabelProps, Omit<InputProps, 'onFocus' | 'onBlur'> {
  value: string;
  onBlur?: () => void;
  prefix?: string;
  suffix?: string;
  /** Displays a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  prefix,
  suffix,
  characterLimit,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const minHeight = MULTILINE_MIN_HEIGHT * useFontScale();
  const counter = characterLimit
    ? {length: countCodePoints(inputProps.value), maxLength: characterLimit}
    : undefined;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={error}
      counter={counter}>
      <InputFrame isFocused={isFocused} hasError={Boolean(error)}>
        {prefix ? <Text color="secondaryText">{prefix}</Text> : null}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            inputProps.multiline && [styles.multiline, {minHeight}],
            style,
          ]}
          {...(inputProps.returnKeyType === 'next' && NEXT_FIELD_PROPS)}
          {...inputProps}
        />
        {suffix ? <Text color="secondaryText">{suffix}</Text> : null}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
