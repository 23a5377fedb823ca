import {useState} from 'react';
import type {SlotRead} from '../../../services/api';
import {Sheet, SubmitButton} from '../../../shared/components';
import {useBookableSlots, type DateBounds} from '../hooks/useSlots';
import {SlotPicker} from './SlotPicker';

interface SlotPickerSheetProps extends DateBounds {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  confirmLabel: string;
  /** The sheet stays open, so that it can display `error`. */
  onConfirm: (slot: SlotRead) => void;
  isLoading?: boolean;
  error?: unknown;
  excludedSlotId?: string;
}

export function SlotPickerSheet({
  confirmLabel,
  onConfirm,
  isLoading,
  error,
  minDate,
  maxDate,
  excludedSlotId,
  ...sheetProps
}: SlotPickerSheetProps) {
  const query = useBookableSlots({minDate, maxDate}, sheetProps.isOpen);
  const [slotId, setSlotId] = useState<string | null>(null);
  const slot = query.data?.find(
    ({id}) => id === slotId && id !== excludedSlotId,
  );

  return (
    <Sheet
      {...sheetProps}
      footer={
        <SubmitButton
          label={confirmLabel}
          isDisabled={!slot}
          isLoading={isLoading}
          error={error}
          onPress={() => slot && onConfirm(slot)}
        />
      }>
      <SlotPicker
        query={query}
        excludedSlotId={excludedSlotId}
        selectedSlotId={slotId}
        onChange={setSlotId}
      />
    </Sheet>
  );
}
