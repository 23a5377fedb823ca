import {StyleSheet, View} from 'react-native';
import {
  createStyleHook,
  opacity,
  radius,
  sizes,
  type ColorName,
} from '../../../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  tinted: 'primary',
  header: 'onHeader',
} as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  hasDot?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  hasDot = false,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        isDisabled && styles.disabled,
      ]}>
      <Icon name={icon} size={22} color={color} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
    },
    tinted: {backgroundColor: colors.primaryTint},
    header: {backgroundColor: colors.headerTile},
    disabled: {opacity: opacity.disabled},
    dot: {
      position: 'absolute',
      top: 9,
      right: 10,
      width: 9,
      height: 9,
      borderRadius: radius.full,
      backgroundColor: colors.accentAmber,
    },
  }),
);
