import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ExtraChargeRead} from '../../../services/api';
import {SubmitButton} from '../../../shared/components';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useToast} from '../../../shared/hooks/useToast';
import {useDecideCharge} from '../hooks/useExtraCharges';

interface ExtraChargeFooterProps {
  extraCharge: ExtraChargeRead;
}

export function ExtraChargeFooter({extraCharge}: ExtraChargeFooterProps) {
  const {id, requestId, proposedByName} = extraCharge;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const amount = useFormatters().formatMoney(extraCharge.total);

  const openPayment = () =>
    navigation.navigate('Payment', {requestId, extraChargeId: id});
  const approveMutation = useDecideCharge(openPayment);
  const declineMutation = useDecideCharge(() =>
    showToast(t('extraCharges.decline.done')),
  );

  async function handleDecline() {
    const isConfirmed = await confirm({
      title: t('extraCharges.decline.title'),
      message: t('extraCharges.decline.message', {
        name: proposedByName,
        amount,
      }),
      confirmLabel: t('extraCharges.decline.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      declineMutation.mutate({path: {id}, body: {status: 'declined'}});
    }
  }

  if (extraCharge.status === 'approved') {
    return (
      <SubmitButton
        icon="card-outline"
        label={t('payments.reviewAndPay', {amount})}
        onPress={openPayment}
        offlineMessage={t('payments.offline')}
      />
    );
  }
  return (
    <>
      <SubmitButton
        label={t('extraCharges.approveAndPay', {amount})}
        onPress={() =>
          approveMutation.mutate({path: {id}, body: {status: 'approved'}})
        }
        isLoading={approveMutation.isPending}
        isDisabled={declineMutation.isPending}
        error={approveMutation.error}
      />
      <SubmitButton
        variant="tinted"
        label={t('extraCharges.decline.action')}
        onPress={handleDecline}
        isLoading={declineMutation.isPending}
        isDisabled={approveMutation.isPending}
        error={declineMutation.error}
        offlineMessage={null}
      />
    </>
  );
}
