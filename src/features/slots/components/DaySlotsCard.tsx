import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {SlotRead} from '../../../services/api';
import {Badge, EmptyState, ListCard, Row} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';

interface DaySlotsCardProps {
  slots: SlotRead[];
}

export function DaySlotsCard({slots}: DaySlotsCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTimeRange} = useFormatters();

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
    <ListCard>
      {slots.map(slot => (
        <Row
          key={slot.id}
          icon="time-outline"
          title={formatTimeRange(slot.startTime, slot.endTime)}
          subtitle={t('slots.day.booked', {
            booked: slot.booked,
            capacity: slot.capacity,
          })}
          trailing={
            slot.booked >= slot.capacity && (
              <Badge tone="warning" label={t('slots.day.full')} />
            )
          }
          onPress={() =>
            navigation.navigate('SlotEdit', {date: slot.date, slot})
          }
        />
      ))}
    </ListCard>
  );
}
