import {useTranslation} from 'react-i18next';
import type {SlotRead} from '../../../services/api';
import {BackHeader, HeaderCounters} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';

interface TimeSlotsHeaderProps {
  date: string;
  isClosed: boolean;
  /** The slots of `date`. */
  slots: SlotRead[] | undefined;
}

export function TimeSlotsHeader({date, isClosed, slots}: TimeSlotsHeaderProps) {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();

  function sumSlots(getValue: (slot: SlotRead) => number): number | undefined {
    return slots?.reduce((sum, slot) => sum + getValue(slot), 0);
  }

  return (
    <BackHeader
      variant="brand"
      title={t('slots.title')}
      caption={formatDay(date)}>
      <HeaderCounters
        counters={[
          {
            label: t('slots.day.bookedTotal'),
            value: sumSlots(slot => slot.booked),
          },
          {
            label: t('slots.day.freeTotal'),
            value: isClosed ? 0 : sumSlots(slot => slot.capacity - slot.booked),
          },
          {
            label: t('slots.form.capacity'),
            value: sumSlots(slot => slot.capacity),
          },
        ]}
      />
    </BackHeader>
  );
}
