import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReportFigures} from '../../../services/api';
import {
  Card,
  Grid,
  Icon,
  Text,
  type IconName,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import type {Tone} from '../../../theme';
import {useFigureFormatters} from '../hooks/useFigureFormatters';

interface FigureGridProps {
  figures: ReportFigures;
}

export function FigureGrid({figures}: FigureGridProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {formatRate, formatRating} = useFigureFormatters();

  return (
    <Grid columnCount={2}>
      <FigureCard
        icon="checkmark-circle-outline"
        tone="success"
        label={t('reports.figures.jobsDone')}
        value={formatNumber(figures.doneJobCount)}
        caption={t('reports.missedVisits', {count: figures.missedVisitCount})}
      />
      <FigureCard
        icon="star-outline"
        tone="warning"
        label={t('reports.figures.rating')}
        value={formatRating(figures.averageRating)}
        caption={t('reports.ratingCount', {count: figures.ratingCount})}
      />
      <FigureCard
        icon="time-outline"
        tone="info"
        label={t('reports.figures.onTime')}
        value={formatRate(figures.onTimeRate)}
      />
      <FigureCard
        icon="construct-outline"
        tone="purple"
        label={t('reports.figures.firstVisit')}
        value={formatRate(figures.firstVisitResolutionRate)}
      />
    </Grid>
  );
}

interface FigureCardProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  caption?: string;
}

function FigureCard({icon, tone, label, value, caption}: FigureCardProps) {
  return (
    <Card style={styles.card}>
      <View accessible>
        <View style={styles.valueRow}>
          <Text variant="title">{value}</Text>
          <Icon name={icon} tone={tone} />
        </View>
        <Text variant="label">{label}</Text>
        {caption && <Text variant="caption">{caption}</Text>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
