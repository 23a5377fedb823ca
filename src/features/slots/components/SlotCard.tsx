import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {SlotRead} from '../../../services/api';
import {SelectableCard, Text} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';

const AFTERNOON_START_TIME = '12:00';
const EVENING_START_TIME = '16:00';

interface SlotCardProps {
  slot: SlotRead;
  isSelected: boolean;
  onPress: () => void;
}

function getCaptionKey({startTime, capacity, booked}: SlotRead) {
  if (booked > 0 && capacity - booked === 1) {
    return 'lastOpening';
  }
  if (startTime < AFTERNOON_START_TIME) {
    return 'morning';
  }
  return startTime < EVENING_START_TIME ? 'afternoon' : 'evening';
}

export function SlotCard({slot, isSelected, onPress}: SlotCardProps) {
  const {t} = useTranslation();
  const {formatTimeRange} = useFormatters();
  const captionKey = getCaptionKey(slot);

  return (
    <SelectableCard
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}>
      <Text variant="bodyStrong">
        {formatTimeRange(slot.startTime, slot.endTime)}
      </Text>
      <Text
        variant="caption"
        color={captionKey === 'lastOpening' ? 'warning' : undefined}>
        {t(`slots.picker.${captionKey}`)}
      </Text>
    </SelectableCard>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
