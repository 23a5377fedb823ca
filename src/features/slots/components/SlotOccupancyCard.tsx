import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {SlotRead} from '../../../services/api';
import {Card, Text} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {spacing} from '../../../theme';
import {SlotOccupancy} from './SlotOccupancy';

interface SlotOccupancyCardProps {
  slot: SlotRead;
}

export function SlotOccupancyCard({slot}: SlotOccupancyCardProps) {
  const navigation = useNavigation();
  const {formatTimeRange} = useFormatters();

  return (
    <Card
      onPress={() => navigation.navigate('SlotEdit', {date: slot.date, slot})}
      style={styles.card}>
      <Text variant="bodyStrong">
        {formatTimeRange(slot.startTime, slot.endTime)}
      </Text>
      <SlotOccupancy slot={slot} />
    </Card>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1, gap: spacing.sm}});
