import {useTranslation} from 'react-i18next';
import {Notice} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useStackNavigation} from '../../../shared/navigation';
import {findDueCharge} from '../../extraCharges';
import {calculateAmountDue} from '../../payments';
import type {JobProps} from '../jobs.types';

export function UnsettledChargesNotice({job}: JobProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {formatMoney} = useFormatters();
  const amountDue = calculateAmountDue(job);

  if (!findDueCharge(job)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cash-outline"
      message={
        amountDue > 0
          ? t('jobs.payment.reminder', {amount: formatMoney(amountDue)})
          : t('jobs.payment.awaitingApproval')
      }
      action={{
        label: t('jobs.payment.openJob'),
        onPress: () => navigation.popTo('RequestDetail', {requestId: job.id}),
      }}
    />
  );
}
