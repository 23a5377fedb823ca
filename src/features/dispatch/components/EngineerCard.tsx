import {StyleSheet} from 'react-native';
import type {EngineerFit} from '../../../services/api';
import {SelectableCard} from '../../../shared/components';
import {spacing} from '../../../theme';
import {EngineerFitRow} from './EngineerFitRow';
import {EngineerSlots} from './EngineerSlots';

interface EngineerCardProps {
  engineer: EngineerFit;
  startTimes: string[];
  isBestFit: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function EngineerCard({
  engineer,
  startTimes,
  isBestFit,
  isSelected,
  onPress,
}: EngineerCardProps) {
  return (
    <SelectableCard
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}>
      <EngineerFitRow engineer={engineer} isBestFit={isBestFit} />
      <EngineerSlots
        startTimes={startTimes}
        bookedStartTimes={engineer.bookedStartTimes}
      />
    </SelectableCard>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.md}});
