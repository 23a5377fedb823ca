import {useTranslation} from 'react-i18next';
import type {ReportFigures} from '../../../services/api';
import {Grid} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useFigureFormatters} from '../hooks/useFigureFormatters';
import {FigureCard} from './FigureCard';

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
        name="jobsDone"
        value={formatNumber(figures.doneJobCount)}
        caption={t('reports.missedVisits', {count: figures.missedVisitCount})}
      />
      <FigureCard
        name="rating"
        value={formatRating(figures.averageRating)}
        caption={t('reports.ratingCount', {count: figures.ratingCount})}
      />
      <FigureCard name="onTime" value={formatRate(figures.onTimeRate)} />
      <FigureCard
        name="firstVisit"
        value={formatRate(figures.firstVisitResolutionRate)}
      />
    </Grid>
  );
}
