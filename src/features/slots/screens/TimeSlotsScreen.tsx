import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  GridSkeleton,
  Notice,
  QueryView,
  Screen,
  SectionHeader,
  SkeletonGroup,
  SubmitButton,
} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import type {ScreenProps} from '../../../shared/navigation';
import {DateStrip} from '../components/DateStrip';
import {DaySlotsGrid} from '../components/DaySlotsGrid';
import {ScheduleMenuCard} from '../components/ScheduleMenuCard';
import {TimeSlotsHeader} from '../components/TimeSlotsHeader';
import {useClosedDates, useSlots} from '../hooks/useSlots';

const SKELETON = (
  <SkeletonGroup>
    <GridSkeleton cardHeight={90} />
  </SkeletonGroup>
);

export function TimeSlotsScreen({navigation}: ScreenProps<'TimeSlots'>) {
  const {t} = useTranslation();
  const [date, setDate] = useState(useFirmConfig().currentDate);
  const slotsQuery = useSlots();
  const closedDatesQuery = useClosedDates();
  const slots = slotsQuery.data?.filter(slot => slot.date === date);
  const isClosed =
    closedDatesQuery.data?.some(closed => closed.date === date) ?? false;

  return (
    <Screen
      header={<TimeSlotsHeader date={date} isClosed={isClosed} slots={slots} />}
      onRefresh={() =>
        Promise.all([slotsQuery.refetch(), closedDatesQuery.refetch()])
      }
      footer={
        <SubmitButton
          icon="add"
          label={t('slots.addSlot')}
          onPress={() => navigation.navigate('SlotEdit', {date})}
        />
      }>
      <DateStrip value={date} onChange={setDate} />
      {isClosed && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          message={t('slots.day.closed')}
        />
      )}
      <QueryView query={slotsQuery} isCompact skeleton={SKELETON}>
        {() => slots && <DaySlotsGrid slots={slots} />}
      </QueryView>
      <SectionHeader title={t('slots.openingTimes')} />
      <ScheduleMenuCard />
    </Screen>
  );
}
