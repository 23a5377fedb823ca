import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {Card} from './Card';
import {Divider} from './Divider';
import {ValueRow} from './ValueRow';

interface PriceTableProps {
  /** Amounts are in minor units. */
  lines: ReadonlyArray<{label: string; amount: number}>;
  total: number;
  totalLabel?: string;
}

export function PriceTable({lines, total, totalLabel}: PriceTableProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();

  return (
    <Card>
      {lines.map((line, index) => (
        <ValueRow
          key={index}
          label={line.label}
          value={formatMoney(line.amount)}
        />
      ))}
      {lines.length > 0 && <Divider />}
      <ValueRow
        variant="heading"
        label={totalLabel ?? t('common.total')}
        value={formatMoney(total)}
      />
    </Card>
  );
}
