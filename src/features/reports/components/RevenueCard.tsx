import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Report} from '../../../services/api';
import {
  Card,
  Divider,
  Skeleton,
  SkeletonGroup,
  Text,
  ValueRow,
} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {DAYS_PER_WEEK} from '../../../shared/utils/date.utils';
import {RevenueChart} from './RevenueChart';

interface RevenueCardProps {
  report: Report;
  /** Without it, touching the chart displays the revenue of one bar. */
  onPress?: () => void;
}

export function RevenueCard({report, onPress}: RevenueCardProps) {
  const {t} = useTranslation();
  const {currentDate} = useFirmConfig();
  const {formatDate, formatDay, formatMoney} = useFormatters();
  const {interval, revenueSeries: points} = report;
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const latestIndex =
    points.filter(point => point.date <= currentDate).length - 1;
  const selectedIndex = touchedIndex ?? latestIndex;
  const selectedPoint = points.at(selectedIndex);

  function formatInterval(date: string): string {
    return interval === 'month'
      ? formatDate(date, 'monthYear')
      : formatDay(date);
  }

  function formatAxisLabel(date: string, index: number): string {
    if (interval === 'month') {
      return formatDate(date, 'month')[0].toUpperCase();
    }
    if (points.length <= DAYS_PER_WEEK) {
      return formatDate(date, 'weekdayInitial').toUpperCase();
    }
    return index % DAYS_PER_WEEK === 0 ? formatDate(date, 'day') : '';
  }

  const total = formatMoney(report.totals.revenue);
  const bars = points.map(({date, revenue}, index) => ({
    value: revenue,
    axisLabel: formatAxisLabel(date, index),
    description: `${formatInterval(date)}: ${formatMoney(revenue)}`,
  }));

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${t('reports.figures.revenue')}: ${total}`}>
      <View style={styles.heading}>
        <Text variant="heading">{t('reports.figures.revenue')}</Text>
        <Text variant="title">{total}</Text>
      </View>
      <RevenueChart
        bars={bars}
        selectedIndex={selectedIndex}
        onSelect={onPress ? undefined : setTouchedIndex}
      />
      {!onPress && selectedPoint && (
        <>
          <Divider />
          <ValueRow
            label={formatInterval(selectedPoint.date)}
            value={formatMoney(selectedPoint.revenue)}
          />
        </>
      )}
    </Card>
  );
}

export function RevenueCardSkeleton() {
  return (
    <Card>
      <SkeletonGroup>
        <Skeleton width={120} height={26} />
        <Skeleton height={106} />
      </SkeletonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
