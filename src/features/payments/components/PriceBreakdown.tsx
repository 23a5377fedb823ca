import {useTranslation} from 'react-i18next';
import type {PriceLine} from '../../../services/api';
import {PriceTable} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';

interface PriceBreakdownProps {
  lines: PriceLine[];
  total: number;
  /** Replaces the service line's stored label, which is in English for a built-in service. */
  serviceName?: string;
  totalLabel?: string;
}

export function PriceBreakdown({
  lines,
  total,
  serviceName,
  totalLabel,
}: PriceBreakdownProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();

  function formatLabel({kind, label, unitPrice, quantity}: PriceLine): string {
    const names = {
      service: serviceName ?? label,
      visit_charge: t('payments.visitCharge'),
      extra: label,
    };
    return quantity > 1 && unitPrice > 0
      ? `${names[kind]} ${formatMoney(unitPrice)} × ${quantity}`
      : names[kind];
  }

  return (
    <PriceTable
      lines={lines.map(line => ({
        label: formatLabel(line),
        amount: line.amount,
      }))}
      total={total}
      totalLabel={totalLabel}
    />
  );
}
