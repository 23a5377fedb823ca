import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
// React Native's own ScrollView loses its touches to a bottom sheet's pan gesture on Android.
import {ScrollView} from 'react-native-gesture-handler';
import {Text} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {addDaysToDate} from '../../../shared/utils/date.utils';
import {spacing} from '../../../theme';
import {DayCard} from './DayCard';

// Keeps the two days before the selected one in view.
const INITIAL_SCROLL_MARGIN = 160;

interface DateStripProps {
  value: string;
  onChange: (date: string) => void;
  isDateEnabled?: (date: string) => boolean;
}

/** The days of the booking window. */
export function DateStrip({
  value,
  onChange,
  isDateEnabled = () => true,
}: DateStripProps) {
  const {t} = useTranslation();
  const {currentDate, bookingWindowDays} = useFirmConfig();
  const {formatDate} = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const dates = Array.from({length: bookingWindowDays + 1}, (_item, offset) =>
    addDaysToDate(currentDate, offset),
  );

  function handleDayLayout(date: string, {nativeEvent}: LayoutChangeEvent) {
    if (date === value) {
      const x = Math.max(0, nativeEvent.layout.x - INITIAL_SCROLL_MARGIN);
      scrollRef.current?.scrollTo({x, animated: false});
    }
  }

  function renderDay(date: string) {
    const isEnabled = isDateEnabled(date);
    const fullDate = formatDate(date, 'full');
    return (
      <View key={date} onLayout={event => handleDayLayout(date, event)}>
        <DayCard
          caption={
            date === currentDate
              ? t('common.today')
              : formatDate(date, 'weekday')
          }
          value={formatDate(date, 'day')}
          accessibilityLabel={
            isEnabled
              ? fullDate
              : t('slots.picker.unavailableDate', {date: fullDate})
          }
          isSelected={date === value}
          isDisabled={!isEnabled}
          onPress={() => onChange(date)}
        />
      </View>
    );
  }

  return (
    <>
      <Text variant="caption">{formatDate(value, 'monthYear')}</Text>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}>
        {dates.map(renderDay)}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the screen margin, so the days scroll to the edge of the display.
  strip: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  content: {gap: 6, paddingHorizontal: spacing.lg},
});
