import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../../theme';
import {useFirmConfig} from '../../hooks/useFirmConfig';
import {useFormatters} from '../../hooks/useFormatters';
import {
  addDaysToDate,
  addMonthsToDate,
  clampDate,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekStart,
} from '../../utils/date.utils';
import {Card} from '../ui/Card';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';
import {PickerCell} from './PickerCell';
import {PickerGrid} from './PickerGrid';

// Every month gets the maximum, so the month buttons do not move between presses.
const WEEK_COUNT = 6;

export interface MonthCalendarProps {
  value: string | null | undefined;
  /** With `value`, selects a range. */
  endDate?: string;
  onChange: (date: string) => void;
  minDate?: string;
  maxDate?: string;
  markedDates?: readonly string[];
}

export function MonthCalendar({
  value,
  endDate,
  onChange,
  minDate = '0001-01-01',
  maxDate = '9999-12-31',
  markedDates,
}: MonthCalendarProps) {
  const {t} = useTranslation();
  const {currentDate} = useFirmConfig();
  const {formatDate, firstWeekday} = useFormatters();
  const initialDate = clampDate(value || currentDate, minDate, maxDate);
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const nextMonthStart = addMonthsToDate(monthStart, 1);
  const gridStart = getWeekStart(monthStart, firstWeekday);
  const dates = Array.from({length: WEEK_COUNT * DAYS_PER_WEEK}, (_, index) =>
    addDaysToDate(gridStart, index),
  );

  function renderWeekday(date: string) {
    return (
      <Text aria-hidden variant="caption" align="center">
        {formatDate(date, 'weekdayInitial')}
      </Text>
    );
  }

  function renderDay(date: string) {
    if (getMonthStart(date) !== monthStart) {
      return <View style={styles.emptyCell} />;
    }
    const isInRange = Boolean(
      value && endDate && date > value && date < endDate,
    );
    return (
      <PickerCell
        label={formatDate(date, 'day')}
        accessibilityLabel={formatDate(date, 'full')}
        isSelected={date === value || date === endDate}
        isHighlighted={isInRange}
        isToday={date === currentDate}
        isDisabled={date < minDate || date > maxDate}
        hasDot={markedDates?.includes(date)}
        onPress={() => onChange(date)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          color="primary"
          label={t('common.picker.previousMonth')}
          isDisabled={monthStart <= minDate}
          onPress={() => setMonthStart(addMonthsToDate(monthStart, -1))}
        />
        <Text
          variant="heading"
          align="center"
          aria-live="polite"
          style={styles.month}>
          {formatDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          color="primary"
          label={t('common.picker.nextMonth')}
          isDisabled={nextMonthStart > maxDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <PickerGrid
        columnCount={DAYS_PER_WEEK}
        cells={dates.slice(0, DAYS_PER_WEEK).map(renderWeekday)}
      />
      <PickerGrid columnCount={DAYS_PER_WEEK} cells={dates.map(renderDay)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  header: {flexDirection: 'row', alignItems: 'center'},
  month: {flex: 1},
  emptyCell: {height: sizes.touchTarget},
});
