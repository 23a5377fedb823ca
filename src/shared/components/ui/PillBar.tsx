import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../../theme';
import {Pill} from './Pill';

interface PillBarProps<Value> {
  options: ReadonlyArray<{value: Value; label: string}>;
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function PillBar<const Value>({
  options,
  value,
  onChange,
}: PillBarProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}>
      {options.map(option => (
        <Pill
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Cancels the screen margin, so pills scroll to the edge of the display.
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: {gap: 6, paddingHorizontal: spacing.lg},
});
