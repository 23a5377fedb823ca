import {useTranslation} from 'react-i18next';
import type {ContractRead} from '../../../services/api';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {addDaysToDate} from '../../../shared/utils/date.utils';

/** Returns the translated reason why no visit can be scheduled, or null when one can. */
export function useScheduleBlockReason(contract: ContractRead): string | null {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {currentDate, bookingWindowDays} = useFirmConfig();
  const firstBookingDate = addDaysToDate(
    contract.startDate,
    -bookingWindowDays,
  );

  if (contract.status !== 'active') {
    return t(`contracts.blocked.${contract.status}`, {
      date: formatDate(contract.endDate, 'dayMonthYear'),
    });
  }
  if (contract.nextVisitDueDate === null) {
    return t(
      `contracts.blocked.${contract.openVisitCount > 0 ? 'allScheduled' : 'allUsed'}`,
    );
  }
  if (currentDate < firstBookingDate) {
    return t('contracts.blocked.notOpen', {
      date: formatDate(firstBookingDate, 'dayMonthYear'),
    });
  }
  return null;
}
