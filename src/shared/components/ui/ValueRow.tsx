import {StyleSheet, View} from 'react-native';
import {spacing, type TextVariant} from '../../../theme';
import {Text} from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  variant?: TextVariant;
}

export function ValueRow({label, value, variant}: ValueRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  label: {flex: 1},
  value: {maxWidth: '60%'},
});
