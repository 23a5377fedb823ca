import {useTranslation} from 'react-i18next';
import type {ClosedDateRead} from '../../../services/api';
import {IconTile, Row, SubmitButton} from '../../../shared/components';
import {useErrorToast} from '../../../shared/hooks/useErrorToast';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useToast} from '../../../shared/hooks/useToast';
import {useReopenDate} from '../hooks/useSlots';

interface ClosedDateRowProps {
  closedDate: ClosedDateRead;
}

export function ClosedDateRow({
  closedDate: {date, booked},
}: ClosedDateRowProps) {
  const {t} = useTranslation();
  const {formatDate, formatDay} = useFormatters();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const reopen = useReopenDate();

  function handleReopen() {
    reopen.mutate(
      {path: {date}},
      {
        onSuccess: () =>
          showToast(t('slots.closedDates.reopened', {date: formatDate(date)})),
        onError: showErrorToast,
      },
    );
  }

  return (
    <Row
      leading={
        <IconTile
          icon="calendar-clear-outline"
          tone={booked > 0 ? 'warning' : 'neutral'}
        />
      }
      title={formatDay(date)}
      subtitle={
        booked > 0
          ? t('slots.closedDates.bookings', {count: booked})
          : t('slots.closedDates.noBookings')
      }
      accessory={
        <SubmitButton
          variant="link"
          label={t('slots.closedDates.reopen')}
          accessibilityLabel={t('slots.closedDates.reopenDate', {
            date: formatDate(date),
          })}
          offlineMessage={null}
          isLoading={reopen.isPending}
          onPress={handleReopen}
        />
      }
    />
  );
}
