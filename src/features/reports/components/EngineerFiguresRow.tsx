import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EngineerFigures} from '../../../services/api';
import {Avatar, Row, Text, ValueRow} from '../../../shared/components';
import {useHasLargeText} from '../../../shared/hooks/useFontScale';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {createStyleHook, radius, spacing} from '../../../theme';
import {useFigureFormatters} from '../hooks/useFigureFormatters';

interface EngineerFiguresRowProps {
  figures: EngineerFigures;
}

export function EngineerFiguresRow({figures}: EngineerFiguresRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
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
      {hasLargeText ? (
        cells.map(cell => <ValueRow key={cell.label} {...cell} />)
      ) : (
        <View style={styles.cells}>
          {cells.map(({label, value}) => (
            <View key={label} style={styles.cell}>
              <Text variant="label">{value}</Text>
              <Text variant="caption" align="center">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    container: {gap: spacing.sm},
    cells: {
      flexDirection: 'row',
      paddingVertical: spacing.sm,
      borderRadius: radius.small,
      backgroundColor: colors.background,
    },
    cell: {flex: 1, alignItems: 'center'},
  }),
);
