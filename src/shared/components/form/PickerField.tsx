import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';
import {Icon, type IconName} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {Field, type FieldLabelProps} from './Field';
import {InputFrame} from './InputFrame';

export interface PickerFieldProps extends FieldLabelProps {
  valueText: string | undefined;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
}

/** A field whose value is chosen in a sheet or on another screen. */
export function PickerField({
  valueText,
  onPress,
  placeholder,
  icon = 'chevron-down',
  ...fieldProps
}: PickerFieldProps) {
  const {t} = useTranslation();
  const text = valueText || placeholder || t('common.choose');

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => onPress()}>
        <InputFrame hasError={Boolean(fieldProps.error)}>
          <Text
            color={valueText ? 'text' : 'secondaryText'}
            style={styles.value}>
            {text}
          </Text>
          <Icon name={icon} />
        </InputFrame>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1, paddingVertical: spacing.md},
});
