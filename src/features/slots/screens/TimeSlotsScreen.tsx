import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  Notice,
  QueryView,
  Screen,
  SectionHeader,
  SubmitButton,
} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import type {ScreenProps} from '../../../shared/navigation';
import {DateStrip} from '../components/DateStrip';
import {DaySlotsCard} from '../components/DaySlotsCard';
import {ScheduleMenuCard} from '../components/ScheduleMenuCard';
import {useClosedDates, useSlots} from '../hooks/useSlots';

export function TimeSlotsScreen({navigation}: ScreenProps<'TimeSlots'>) {
  const {t} = useTranslation();
  const [date, setDate] = useState(useFirmConfig().currentDate);
  const slotsQuery = useSlots();
  const isClosed = useClosedDates().data?.some(closed => closed.date === date);

  return (
    <Screen
      header={<BackHeader title={t('slots.title')} />}
      onRefresh={slotsQuery.refetch}
      footer={
        <SubmitButton
          icon="add"
          label={t('slots.addSlot')}
          onPress={() => navigation.navigate('SlotEdit', {date})}
        />
      }>
      <ScheduleMenuCard />
      <SectionHeader title={t('slots.day.title')} />
      <DateStrip value={date} onChange={setDate} />
      {isClosed && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          message={t('slots.day.closed')}
        />
      )}
      <QueryView query={slotsQuery} isCompact>
        {slots => (
          <DaySlotsCard slots={slots.filter(slot => slot.date === date)} />
        )}
      </QueryView>
    </Screen>
  );
}
