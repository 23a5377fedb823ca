import type {UnitRead} from '../../../services/api';
import {addMonthsToDate} from '../../../shared/utils/date.utils';

const SERVICE_INTERVAL_MONTHS = 6;
const MAX_CAPACITY_TONS = 1000;
// At most two decimals, so that a BTU rating such as 18,000 is not read as 18 tons.
const CAPACITY_PATTERN = /^(\d+[.,]?|\d*[.,]\d{1,2})\s*(t|tr|tons?)?$/i;

export function isDueForService(
  {lastServicedDate}: UnitRead,
  currentDate: string,
): boolean {
  return (
    lastServicedDate !== null &&
    addMonthsToDate(lastServicedDate, SERVICE_INTERVAL_MONTHS) <= currentDate
  );
}

/** Accepts `1.5`, `1,5` and `1.5 ton`. Returns null for any other text. */
export function parseCapacityTons(text: string): number | null {
  const match = CAPACITY_PATTERN.exec(text.normalize('NFKC').trim());
  const tons = Number(match?.[1].replace(',', '.'));
  return tons > 0 && tons <= MAX_CAPACITY_TONS ? tons : null;
}
