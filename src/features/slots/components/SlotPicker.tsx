import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import type {SlotRead} from '../../../services/api';
import {
  Grid,
  GridSkeleton,
  QueryView,
  Skeleton,
  SkeletonGroup,
} from '../../../shared/components';
import {DateStrip} from './DateStrip';
import {NoOpenSlotsState} from './NoOpenSlotsState';
import {SlotCard} from './SlotCard';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton width={80} height={18} />
    <Grid columnCount={5}>
      {[1, 2, 3, 4, 5].map(key => (
        <Skeleton key={key} height={64} />
      ))}
    </Grid>
    <GridSkeleton cardHeight={67} />
  </SkeletonGroup>
);

interface SlotPickerProps {
  query: UseQueryResult<SlotRead[]>;
  selectedSlotId: string | null;
  /** Receives null when the date changes, so that a hidden slot is never selected. */
  onChange: (slotId: string | null) => void;
  excludedSlotId?: string;
}

export function SlotPicker({
  query,
  selectedSlotId,
  onChange,
  excludedSlotId,
}: SlotPickerProps) {
  const slots = query.data?.filter(slot => slot.id !== excludedSlotId) ?? [];
  const selectedSlot = slots.find(slot => slot.id === selectedSlotId);
  const [requestedDate, setRequestedDate] = useState(selectedSlot?.date);
  const date = (
    selectedSlot ??
    slots.find(slot => slot.date === requestedDate) ??
    slots.at(0)
  )?.date;

  function handleDateChange(newDate: string) {
    if (newDate !== date) {
      setRequestedDate(newDate);
      onChange(null);
    }
  }

  return (
    <QueryView query={query} isCompact skeleton={SKELETON}>
      {() =>
        date ? (
          <>
            <DateStrip
              value={date}
              onChange={handleDateChange}
              isDateEnabled={candidate =>
                slots.some(slot => slot.date === candidate)
              }
            />
            <Grid columnCount={2}>
              {slots
                .filter(slot => slot.date === date)
                .map(slot => (
                  <SlotCard
                    key={slot.id}
                    slot={slot}
                    isSelected={slot.id === selectedSlotId}
                    onPress={() => onChange(slot.id)}
                  />
                ))}
            </Grid>
          </>
        ) : (
          <NoOpenSlotsState />
        )
      }
    </QueryView>
  );
}
