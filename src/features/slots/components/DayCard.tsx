import {StyleSheet} from 'react-native';
import {SelectableCard, Text} from '../../../shared/components';
import {spacing} from '../../../theme';

interface DayCardProps {
  caption: string;
  value: string;
  accessibilityLabel: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function DayCard({caption, value, ...cardProps}: DayCardProps) {
  const color = cardProps.isSelected ? 'onPrimary' : undefined;

  return (
    <SelectableCard {...cardProps} variant="solid" style={styles.card}>
      <Text variant="caption" color={color}>
        {caption}
      </Text>
      <Text variant="title" color={color}>
        {value}
      </Text>
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    minWidth: 58,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
  },
});
