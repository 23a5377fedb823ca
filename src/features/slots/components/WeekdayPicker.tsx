import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TemplateEntry} from '../../../services/api';
import {SelectableCard, Text} from '../../../shared/components';
import {createStyleHook, radius, spacing} from '../../../theme';
import {useWeekdayName} from '../hooks/useWeekdayName';
import {getWeekdayEntries, WEEKDAYS} from '../utils/template.utils';

const MAX_BAR_COUNT = 8;

interface WeekdayPickerProps {
  entries: TemplateEntry[];
  value: number;
  onChange: (weekday: number) => void;
}

/** Each day displays one bar per slot. */
export function WeekdayPicker({entries, value, onChange}: WeekdayPickerProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const getWeekdayName = useWeekdayName();

  function renderWeekday(weekday: number) {
    const isSelected = weekday === value;
    const dayEntries = getWeekdayEntries(entries, weekday);
    const slotCountText = t('slots.slotCount', {count: dayEntries.length});
    return (
      <SelectableCard
        key={weekday}
        variant="solid"
        accessibilityLabel={`${getWeekdayName(weekday)}, ${slotCountText}`}
        isSelected={isSelected}
        onPress={() => onChange(weekday)}
        style={styles.day}>
        <Text
          variant="captionStrong"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.2}
          style={styles.name}>
          {getWeekdayName(weekday, 'weekday')}
        </Text>
        {dayEntries.slice(0, MAX_BAR_COUNT).map((_entry, index) => (
          <View
            key={index}
            style={[styles.bar, isSelected && styles.selectedBar]}
          />
        ))}
      </SelectableCard>
    );
  }

  return <View style={styles.week}>{WEEKDAYS.map(renderWeekday)}</View>;
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    week: {flexDirection: 'row', gap: 3},
    day: {
      flex: 1,
      minHeight: 76,
      alignItems: 'center',
      gap: 3,
      paddingHorizontal: 0,
      paddingVertical: 10,
    },
    name: {marginBottom: spacing.xs},
    bar: {
      width: 22,
      height: 5,
      borderRadius: radius.full,
      backgroundColor: colors.primaryMuted,
    },
    selectedBar: {backgroundColor: colors.onPrimary},
  }),
);
