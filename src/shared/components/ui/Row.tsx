import type {ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {opacity, spacing, type ColorName} from '../../../theme';
import {useHasLargeText} from '../../hooks/useFontScale';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {WrappingRow} from './WrappingRow';

interface RowTextProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  /** Truncates the title and the subtitle; by default both wrap. */
  numberOfLines?: number;
  trailing?: ReactNode;
}

export interface RowProps
  extends RowTextProps, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  icon?: IconName;
  leading?: ReactNode;
  /** Stays at the end of the row when `trailing` wraps. */
  indicator?: ReactNode;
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
  indicator,
  accessory,
  onPress,
  hasChevron = Boolean(onPress) && !accessory && !indicator,
  isDisabled = false,
  ...accessibilityProps
}: RowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={titleColor ?? 'primary'} />}
      {leading}
      <RowText
        title={title}
        subtitle={subtitle}
        titleColor={titleColor}
        numberOfLines={numberOfLines}
        trailing={trailing}
      />
      {indicator}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  return (
    <WrappingRow trailing={accessory}>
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
        <View style={styles.row}>{content}</View>
      )}
    </WrappingRow>
  );
}

function RowText({
  title,
  subtitle,
  titleColor,
  numberOfLines,
  trailing,
}: RowTextProps) {
  const hasLargeText = useHasLargeText();

  return (
    <WrappingRow
      style={styles.text}
      trailing={
        trailing ? (
          <View
            style={[styles.trailing, !hasLargeText && styles.inlineTrailing]}>
            {trailing}
          </View>
        ) : null
      }>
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
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  // Extends over the container's vertical padding without changing the layout.
  touchTarget: {marginVertical: -spacing.md, paddingVertical: spacing.md},
  text: {flex: 1},
  trailing: {maxWidth: '100%', alignItems: 'flex-end', gap: spacing.xs},
  inlineTrailing: {maxWidth: '55%'},
  disabled: {opacity: opacity.disabled},
});
