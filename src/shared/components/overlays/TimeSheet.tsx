import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';
import {useFormatters} from '../../hooks/useFormatters';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Divider} from '../ui/Divider';
import {PickerCell} from './PickerCell';
import {PickerGrid} from './PickerGrid';
import {Sheet, type BaseSheetProps} from './Sheet';

const HOURS = Array.from({length: 24}, (_, hour) =>
  String(hour).padStart(2, '0'),
);
const MINUTES = ['00', '15', '30', '45'];
const COLUMN_COUNT = 4;
const DEFAULT_TIME = '09:00';

interface TimeSheetProps extends BaseSheetProps {
  /** `HH:MM` */
  value: string | null | undefined;
  onChange: (time: string) => void;
}

export function TimeSheet({
  value,
  onChange,
  onClose,
  ...sheetProps
}: TimeSheetProps) {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const [draftTime, setDraftTime] = useState<string | null>(null);
  const time = draftTime || value || DEFAULT_TIME;
  const [selectedHour, selectedMinute] = time.split(':');

  function handleClose() {
    setDraftTime(null);
    onClose();
  }

  function handleConfirm() {
    handleClose();
    onChange(time);
  }

  function renderHour(hour: string) {
    return (
      <PickerCell
        label={formatTime(`${hour}:00`)}
        isSelected={hour === selectedHour}
        onPress={() => setDraftTime(`${hour}:${selectedMinute}`)}
      />
    );
  }

  function renderMinute(minute: string) {
    return (
      <PickerCell
        label={`:${minute}`}
        accessibilityLabel={t('common.picker.minutes', {minute})}
        isSelected={minute === selectedMinute}
        onPress={() => setDraftTime(`${selectedHour}:${minute}`)}
      />
    );
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={handleClose}
      footer={
        <Button
          label={t('common.picker.setTime', {time: formatTime(time)})}
          onPress={handleConfirm}
        />
      }>
      <Card style={styles.card}>
        <PickerGrid columnCount={COLUMN_COUNT} cells={HOURS.map(renderHour)} />
        <Divider />
        <PickerGrid
          columnCount={COLUMN_COUNT}
          cells={MINUTES.map(renderMinute)}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
