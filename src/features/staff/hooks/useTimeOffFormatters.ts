import {useTranslation} from 'react-i18next';
import type {TimeOffPeriod, TimeOffRead} from '../../../services/api';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {countDaysBetween} from '../../../shared/utils/date.utils';
import {joinDetails} from '../../../shared/utils/text.utils';
import {countOpenJobs} from '../utils/absence.utils';

export function useTimeOffFormatters() {
  const {t} = useTranslation();
  const {formatDate, formatDay} = useFormatters();

  function formatPeriod({
    fromDate,
    toDate,
  }: Omit<TimeOffPeriod, 'engineerId'>): string {
    return joinDetails(
      fromDate === toDate
        ? formatDay(fromDate)
        : `${formatDate(fromDate)} – ${formatDate(toDate)}`,
      t('staff.timeOff.dayCount', {
        count: countDaysBetween(fromDate, toDate) + 1,
      }),
    );
  }

  function formatOpenJobs(days: TimeOffRead[]): string {
    const count = countOpenJobs(days);
    return count > 0
      ? t('staff.timeOff.openJobs', {count})
      : t('staff.timeOff.noJobs');
  }

  return {formatPeriod, formatOpenJobs};
}
