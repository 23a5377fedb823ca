import {StyleSheet} from 'react-native';
import {sizes, spacing, type ColorName} from '../../../theme';
import type {Action} from './Button';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface TextLinkProps extends Action {
  color?: ColorName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function TextLink({
  label,
  onPress,
  color = 'primary',
  isDisabled = false,
  accessibilityLabel = label,
}: TextLinkProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.link}>
      <Text variant="label" color={isDisabled ? 'secondaryText' : color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives a full touch target the layout height of its text.
  link: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
