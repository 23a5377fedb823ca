import {StyleSheet, View} from 'react-native';
import {createStyleHook, opacity, radius, sizes} from '../../../theme';
import type {Action} from '../ui/Button';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface PickerCellProps extends Action {
  isSelected: boolean;
  isHighlighted?: boolean;
  isToday?: boolean;
  isDisabled?: boolean;
  hasDot?: boolean;
  accessibilityLabel?: string;
}

export function PickerCell({
  label,
  onPress,
  isSelected,
  isHighlighted,
  isToday,
  isDisabled,
  hasDot,
  accessibilityLabel = label,
}: PickerCellProps) {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        isHighlighted && styles.highlighted,
        isToday && styles.today,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}>
      <Text
        variant={isDisabled ? 'body' : 'bodyStrong'}
        color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
      {hasDot && (
        <View style={[styles.dot, isSelected && styles.selectedDot]} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    cell: {
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
    },
    highlighted: {backgroundColor: colors.primaryTint},
    today: {borderWidth: 1, borderColor: colors.primary},
    selected: {backgroundColor: colors.primary},
    disabled: {opacity: opacity.disabled},
    dot: {
      position: 'absolute',
      bottom: 5,
      width: 5,
      height: 5,
      borderRadius: radius.full,
      backgroundColor: colors.primary,
    },
    selectedDot: {backgroundColor: colors.onPrimary},
  }),
);
