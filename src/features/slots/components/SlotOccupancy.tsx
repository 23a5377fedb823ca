import {useTranslation} from 'react-i18next';
import type {SlotRead} from '../../../services/api';
import {SegmentedProgress, Text} from '../../../shared/components';

interface SlotOccupancyProps {
  slot: SlotRead;
}

export function SlotOccupancy({slot: {booked, capacity}}: SlotOccupancyProps) {
  const {t} = useTranslation();
  const isFull = booked >= capacity;
  const text = isFull
    ? t('slots.day.full', {booked, capacity})
    : t('slots.day.booked', {count: booked, capacity});

  return (
    <>
      <SegmentedProgress
        current={booked}
        total={capacity}
        accessibilityLabel={text}
      />
      <Text
        variant={isFull ? 'captionStrong' : 'caption'}
        color={isFull ? 'warning' : undefined}>
        {text}
      </Text>
    </>
  );
}
