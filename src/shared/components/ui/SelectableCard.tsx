import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyleHook, opacity, radius, spacing} from '../../../theme';
import {Touchable} from './Touchable';

interface SelectableCardProps {
  children: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  /** The fill while selected. */
  variant?: 'tinted' | 'outlined' | 'solid';
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function SelectableCard({
  children,
  isSelected,
  onPress,
  variant = 'tinted',
  isDisabled = false,
  accessibilityLabel,
  style,
}: SelectableCardProps) {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.card,
        isSelected && styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}>
      {/* An overlaid border changes width without moving the content. */}
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          isSelected && styles.selectedBorder,
        ]}
      />
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: spacing.lg,
      paddingVertical: 14,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    tinted: {backgroundColor: colors.primaryTint},
    outlined: {backgroundColor: colors.surface},
    solid: {backgroundColor: colors.primary},
    disabled: {opacity: opacity.disabled},
    border: {
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      pointerEvents: 'none',
    },
    selectedBorder: {borderWidth: 2, borderColor: colors.primary},
  }),
);
