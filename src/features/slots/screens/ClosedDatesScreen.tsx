import {useTranslation} from 'react-i18next';
import type {ClosedDateRead} from '../../../services/api';
import {
  BackHeader,
  CalendarSheet,
  ContentSkeleton,
  EmptyState,
  ErrorNotice,
  ListCard,
  Note,
  QueryView,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useToast} from '../../../shared/hooks/useToast';
import {ClosedDateRow} from '../components/ClosedDateRow';
import {useCloseDate, useClosedDates} from '../hooks/useSlots';

export function ClosedDatesScreen() {
  const {t} = useTranslation();
  const {currentDate} = useFirmConfig();
  const {formatDate} = useFormatters();
  const showToast = useToast();
  const calendar = useDisclosure();
  const query = useClosedDates();
  const closeDate = useCloseDate();

  function handleDateChange(date: string) {
    const message = t('slots.closedDates.closed', {date: formatDate(date)});
    closeDate.mutate({path: {date}}, {onSuccess: () => showToast(message)});
  }

  function renderClosedDates(closedDates: ClosedDateRead[]) {
    if (closedDates.length === 0) {
      return (
        <EmptyState
          illustration="calendar"
          title={t('slots.closedDates.emptyTitle')}
          message={t('slots.closedDates.emptyMessage')}
        />
      );
    }
    return (
      <>
        <ListCard>
          {closedDates.map(closedDate => (
            <ClosedDateRow key={closedDate.date} closedDate={closedDate} />
          ))}
        </ListCard>
        <Note
          icon="information-circle-outline"
          text={t('slots.closedDates.note')}
        />
      </>
    );
  }

  return (
    <Screen
      header={<BackHeader title={t('slots.closedDates.title')} />}
      onRefresh={query.refetch}
      footer={
        <>
          {closeDate.isError && (
            <ErrorNotice
              error={closeDate.error}
              onRetry={() => handleDateChange(closeDate.variables.path.date)}
            />
          )}
          <SubmitButton
            icon="add"
            label={t('slots.closedDates.add')}
            isLoading={closeDate.isPending}
            onPress={calendar.open}
          />
        </>
      }>
      <QueryView query={query} skeleton={<ContentSkeleton layout="rows" />}>
        {renderClosedDates}
      </QueryView>
      <CalendarSheet
        title={t('slots.closedDates.add')}
        isOpen={calendar.isOpen}
        onClose={calendar.close}
        value={null}
        minDate={currentDate}
        markedDates={query.data?.map(({date}) => date)}
        onChange={handleDateChange}
      />
    </Screen>
  );
}
