import {useTranslation} from 'react-i18next';
import type {SlotRead} from '../../../services/api';
import {EmptyState, Grid} from '../../../shared/components';
import {SlotOccupancyCard} from './SlotOccupancyCard';

interface DaySlotsGridProps {
  slots: SlotRead[];
}

export function DaySlotsGrid({slots}: DaySlotsGridProps) {
  const {t} = useTranslation();

  if (slots.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="calendar"
        title={t('slots.day.emptyTitle')}
        message={t('slots.day.emptyMessage')}
      />
    );
  }
  return (
    <Grid columnCount={2}>
      {slots.map(slot => (
        <SlotOccupancyCard key={slot.id} slot={slot} />
      ))}
    </Grid>
  );
}
