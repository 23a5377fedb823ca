import type {ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {opacity, spacing, type ColorName} from '../../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface RowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked'
> {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  /** Truncates the title and the subtitle; by default both wrap. */
  numberOfLines?: number;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own, rendered outside the row's touch target. */
  accessory?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function Row({
  title,
  subtitle,
  titleColor,
  numberOfLines,
  icon,
  leading,
  trailing,
  accessory,
  onPress,
  hasChevron = Boolean(onPress) && !accessory,
  isDisabled = false,
  ...accessibilityProps
}: RowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={titleColor ?? 'primary'} />}
      {leading}
      <View style={styles.text}>
        <Text
          variant="bodyStrong"
          color={titleColor}
          numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[
            styles.row,
            styles.touchTarget,
            isDisabled && styles.disabled,
          ]}>
          {content}
        </Touchable>
      ) : (
        content
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  // Extends over the container's vertical padding without changing the layout.
  touchTarget: {
    flex: 1,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
  trailing: {maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xs},
  disabled: {opacity: opacity.disabled},
});
