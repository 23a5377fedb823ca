import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  createStyleHook,
  radius,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '../../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {color: 'onPrimary', size: 'large'},
  inverse: {color: 'header', size: 'large'},
  danger: {color: 'onPrimary', size: 'large'},
  tinted: {color: 'primary', size: 'medium'},
  destructive: {color: 'danger', size: 'medium'},
  link: {color: 'primary', size: 'medium'},
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'medium';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = VARIANTS[variant].size,
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isOnHeader = variant === 'inverse';
  const disabledColor: ColorName = isOnHeader
    ? 'onHeaderSecondary'
    : 'secondaryText';
  const disabledStyle = isOnHeader ? styles.disabledOnHeader : styles.disabled;
  const color = isDisabled ? disabledColor : VARIANTS[variant].color;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && variant !== 'link' && disabledStyle,
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text
        variant={size === 'large' ? 'heading' : 'label'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors, tones}) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
      borderRadius: radius.control,
    },
    large: {minHeight: sizes.button, paddingHorizontal: spacing.xl},
    medium: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.md},
    primary: {backgroundColor: colors.primary},
    inverse: {backgroundColor: colors.onHeader},
    danger: {backgroundColor: colors.danger},
    tinted: {backgroundColor: colors.primaryTint},
    destructive: {backgroundColor: tones.danger.background},
    link: {paddingHorizontal: spacing.sm},
    disabled: {backgroundColor: tones.neutral.background},
    disabledOnHeader: {backgroundColor: colors.headerTile},
    label: {flexShrink: 1},
  }),
);
