import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {UnsettledRefund} from '../../../services/api';
import {
  Avatar,
  Badge,
  ButtonRow,
  Card,
  ErrorNotice,
  Note,
  Row,
  SubmitButton,
  Text,
} from '../../../shared/components';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useConfirmRefund, useRetryRefund} from '../hooks/useRefunds';
import {PAYMENT_METHOD_ICONS} from './paymentMethods';

const STATE_TONES = {
  failed: 'danger',
  manual: 'warning',
  inProgress: 'info',
} as const;

interface UnsettledRefundCardProps {
  refund: UnsettledRefund;
}

export function UnsettledRefundCard({refund}: UnsettledRefundCardProps) {
  const {id, requestId, reference, reason, method} = refund;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate, formatMoney} = useFormatters();
  const confirm = useConfirm();
  const retryMutation = useRetryRefund();
  const confirmMutation = useConfirmRefund();
  const state = getRefundState(refund);
  const name = refund.customerName || t('common.deletedAccount');
  const amount = formatMoney(refund.amount);

  async function handleMarkRefunded() {
    const isConfirmed = await confirm({
      title: t('payments.refunds.confirmTitle', {amount}),
      message: t('payments.refunds.confirmMessage', {name}),
      confirmLabel: t('payments.refunds.markRefunded'),
      icon: 'cash-outline',
    });
    if (isConfirmed) {
      confirmMutation.mutate({path: {id}});
    }
  }

  return (
    <Card>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(reference, formatDate(refund.createdAt))}
        trailing={<Text variant="heading">{amount}</Text>}
        onPress={() => navigation.navigate('RequestDetail', {requestId})}
      />
      <Note
        icon={PAYMENT_METHOD_ICONS[method]}
        text={t(`payments.refundReason.${reason}`)}
        trailing={
          <Badge
            tone={STATE_TONES[state]}
            label={t(`payments.refunds.state.${state}.label`)}
          />
        }
      />
      <Text variant="caption">{t(`payments.refunds.state.${state}.hint`)}</Text>
      <ErrorNotice error={retryMutation.error ?? confirmMutation.error} />
      {state !== 'inProgress' && (
        <ButtonRow>
          {state === 'failed' && (
            <SubmitButton
              size="medium"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => retryMutation.mutate({path: {id}})}
              isLoading={retryMutation.isPending}
              offlineMessage={null}
            />
          )}
          <SubmitButton
            variant="tinted"
            label={t('payments.refunds.markRefunded')}
            onPress={handleMarkRefunded}
            isLoading={confirmMutation.isPending}
            offlineMessage={null}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

function getRefundState({
  status,
  method,
}: UnsettledRefund): keyof typeof STATE_TONES {
  if (status === 'failed') {
    return 'failed';
  }
  return method === 'online' ? 'inProgress' : 'manual';
}
