import {MonthCalendar, type MonthCalendarProps} from './MonthCalendar';
import {Sheet, type BaseSheetProps} from './Sheet';

interface CalendarSheetProps extends BaseSheetProps, MonthCalendarProps {}

export function CalendarSheet({
  title,
  isOpen,
  onClose,
  onChange,
  ...calendarProps
}: CalendarSheetProps) {
  function handleChange(date: string) {
    onClose();
    onChange(date);
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <MonthCalendar {...calendarProps} onChange={handleChange} />
    </Sheet>
  );
}
