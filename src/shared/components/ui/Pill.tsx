import {StyleSheet, View} from 'react-native';
import {createStyleHook, opacity, radius, sizes, spacing} from '../../../theme';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface PillProps extends Action {
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Pill({
  label,
  onPress,
  role = 'button',
  icon,
  isSelected = false,
  isDisabled = false,
}: PillProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, isDisabled && styles.disabled]}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    touchTarget: {flexShrink: 1, paddingVertical: spacing.xs},
    pill: {
      minWidth: sizes.touchTarget,
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: 14,
      paddingVertical: spacing.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.full,
      backgroundColor: colors.surface,
    },
    selected: {borderColor: colors.primary, backgroundColor: colors.primary},
    disabled: {opacity: opacity.disabled},
    label: {flexShrink: 1},
  }),
);
