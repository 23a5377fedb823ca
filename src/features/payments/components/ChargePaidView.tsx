import {useTranslation} from 'react-i18next';
import {
  Note,
  Screen,
  SectionHeader,
  SuccessHero,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import type {AmountDue} from '../payments.types';
import {PriceBreakdown} from './PriceBreakdown';
import {ViewRequestButton} from './ViewRequestButton';

export function ChargePaidView({
  serviceRequest,
  extraCharge,
}: Required<AmountDue>) {
  const {id, reference, engineerName} = serviceRequest;
  const {lines, total} = extraCharge;
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();

  return (
    <Screen
      header={
        <SuccessHero
          title={t('payments.chargePaid.title')}
          subtitle={joinDetails(
            t('payments.amountPaid', {amount: formatMoney(total)}),
            reference,
          )}
        />
      }
      footer={<ViewRequestButton requestId={id} />}>
      <SectionHeader title={t('payments.paid')} />
      <PriceBreakdown lines={lines} total={total} />
      {engineerName ? (
        <Note
          icon="checkmark-circle-outline"
          text={t('payments.chargePaid.engineerTold', {name: engineerName})}
        />
      ) : null}
      <Note icon="receipt-outline" text={t('payments.chargePaid.receipt')} />
    </Screen>
  );
}
