import {useTranslation} from 'react-i18next';
import type {ContractRead} from '../../../services/api';
import {useFormatters} from '../../../shared/hooks/useFormatters';

/** Returns when the next visit is due, or null when none is left or a scheduled visit comes first. */
export function useNextVisitText({
  nextVisitDueDate,
  isVisitDue,
  openVisitCount,
}: ContractRead): string | null {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();

  if (nextVisitDueDate === null || (openVisitCount > 0 && !isVisitDue)) {
    return null;
  }
  return t(`contracts.detail.${isVisitDue ? 'dueSince' : 'dueOn'}`, {
    date: formatDate(nextVisitDueDate),
  });
}
