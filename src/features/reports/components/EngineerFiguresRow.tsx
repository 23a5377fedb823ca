import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EngineerFigures} from '../../../services/api';
import {Avatar, Row, Text} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {spacing} from '../../../theme';
import {useFigureFormatters} from '../hooks/useFigureFormatters';

interface EngineerFiguresRowProps {
  figures: EngineerFigures;
}

export function EngineerFiguresRow({figures}: EngineerFiguresRowProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {formatRate, formatRating} = useFigureFormatters();
  const cells = [
    {label: t('reports.figures.onTime'), value: formatRate(figures.onTimeRate)},
    {
      label: t('reports.figures.firstVisit'),
      value: formatRate(figures.firstVisitResolutionRate),
    },
    {
      label: t('reports.figures.rating'),
      value: formatRating(figures.averageRating),
    },
  ];

  return (
    <View accessible style={styles.container}>
      <Row
        leading={<Avatar name={figures.engineerName} />}
        title={figures.engineerName || t('reports.formerEngineer')}
        subtitle={t('reports.jobsDone', {count: figures.doneJobCount})}
        trailing={
          <Text variant="bodyStrong">{formatMoney(figures.revenue)}</Text>
        }
      />
      <View style={styles.cells}>
        {cells.map(({label, value}) => (
          <Text key={label} variant="caption">
            {label}{' '}
            <Text variant="captionStrong" color="text">
              {value}
            </Text>
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
