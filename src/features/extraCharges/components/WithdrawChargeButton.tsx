import {useTranslation} from 'react-i18next';
import type {ExtraChargeRead} from '../../../services/api';
import {SubmitButton} from '../../../shared/components';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useWithdrawCharge} from '../hooks/useExtraCharges';

interface WithdrawChargeButtonProps {
  extraCharge: ExtraChargeRead;
}

export function WithdrawChargeButton({extraCharge}: WithdrawChargeButtonProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const confirm = useConfirm();
  const mutation = useWithdrawCharge();

  async function handleWithdraw() {
    const isConfirmed = await confirm({
      title: t('extraCharges.withdraw.title'),
      message: t('extraCharges.withdraw.message', {
        amount: formatMoney(extraCharge.total),
      }),
      confirmLabel: t('extraCharges.withdraw.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate({path: {id: extraCharge.id}});
    }
  }

  return (
    <SubmitButton
      variant="destructive"
      label={t('extraCharges.withdraw.action')}
      onPress={handleWithdraw}
      isLoading={mutation.isPending}
      error={mutation.error}
      offlineMessage={null}
    />
  );
}
