import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ValueRow} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import type {ChargeFormControl} from '../hooks/useChargeForm';

interface ChargeTotalRowProps {
  control: ChargeFormControl;
}

/** The running total of the lines whose price is valid. */
export function ChargeTotalRow({control}: ChargeTotalRowProps) {
  const {t} = useTranslation();
  const {formatMoney, parsePrice} = useFormatters();
  const lines = useWatch({control, name: 'lines'});
  const total = lines.reduce((sum, {unitPrice, quantity}) => {
    const price = parsePrice(unitPrice);
    return 'amount' in price ? sum + price.amount * quantity : sum;
  }, 0);

  return (
    <ValueRow
      variant="heading"
      label={t('common.total')}
      value={formatMoney(total)}
    />
  );
}
