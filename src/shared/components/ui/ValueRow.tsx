import {StyleSheet, View} from 'react-native';
import {spacing, type TextVariant} from '../../../theme';
import {useHasLargeText} from '../../hooks/useFontScale';
import {Text} from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  variant?: TextVariant;
}

export function ValueRow({label, value, variant}: ValueRowProps) {
  const hasLargeText = useHasLargeText();

  return (
    <View accessible style={[styles.row, hasLargeText && styles.wrapping]}>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text
        variant={variant}
        align="right"
        style={[styles.value, !hasLargeText && styles.inlineValue]}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrapping: {flexWrap: 'wrap'},
  label: {flexShrink: 1},
  value: {flexGrow: 1, flexShrink: 0, maxWidth: '100%'},
  inlineValue: {maxWidth: '60%'},
});
