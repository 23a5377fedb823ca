import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClosedDateRead} from '../../../services/api';
import {
  EmptyState,
  ListCard,
  MonthCalendar,
  Note,
  Screen,
} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {CloseDateButton} from './CloseDateButton';
import {ClosedDateRow} from './ClosedDateRow';

interface ClosedDatesViewProps {
  header: ReactNode;
  closedDates: ClosedDateRead[];
  onRefresh: () => Promise<unknown>;
}

export function ClosedDatesView({
  closedDates,
  ...screenProps
}: ClosedDatesViewProps) {
  const {t} = useTranslation();
  const {currentDate} = useFirmConfig();
  const [date, setDate] = useState<string | null>(null);
  const dates = closedDates.map(closedDate => closedDate.date);

  return (
    <Screen
      {...screenProps}
      footer={
        date && (
          <CloseDateButton
            date={date}
            isClosed={dates.includes(date)}
            onClosed={() => setDate(null)}
          />
        )
      }>
      <Note
        icon="information-circle-outline"
        text={t('slots.closedDates.note')}
      />
      <MonthCalendar
        value={date}
        minDate={currentDate}
        markedDates={dates}
        onChange={setDate}
      />
      {closedDates.length > 0 ? (
        <ListCard>
          {closedDates.map(closedDate => (
            <ClosedDateRow key={closedDate.date} closedDate={closedDate} />
          ))}
        </ListCard>
      ) : (
        <EmptyState
          isCompact
          illustration="calendar"
          title={t('slots.closedDates.emptyTitle')}
          message={t('slots.closedDates.emptyMessage')}
        />
      )}
    </Screen>
  );
}
