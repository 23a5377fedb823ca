import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Text} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {createStyleHook, radius} from '../../../theme';
import type {Period, PeriodUnit} from '../utils/period.utils';

interface PeriodStepperProps {
  unit: PeriodUnit;
  period: Period;
  offset: number;
  onOffsetChange: (offset: number) => void;
}

export function PeriodStepper({
  unit,
  period,
  offset,
  onOffsetChange,
}: PeriodStepperProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate, formatDateRange} = useFormatters();
  const titles = {
    week: formatDateRange(period.fromDate, period.toDate),
    month: formatDate(period.fromDate, 'monthYear'),
    year: period.fromDate.split('-')[0],
  };

  return (
    <View style={styles.row}>
      <IconButton
        color="onHeader"
        icon="chevron-back"
        label={t('reports.previous')}
        onPress={() => onOffsetChange(offset - 1)}
      />
      <Text
        variant="heading"
        color="onHeader"
        align="center"
        aria-live="polite"
        style={styles.title}>
        {titles[unit]}
      </Text>
      <IconButton
        color="onHeader"
        icon="chevron-forward"
        label={t('reports.next')}
        isDisabled={offset === 0}
        onPress={() => onOffsetChange(offset + 1)}
      />
    </View>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.control,
      backgroundColor: colors.headerTile,
    },
    title: {flex: 1},
  }),
);
