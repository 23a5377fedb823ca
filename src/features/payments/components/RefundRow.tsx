import {useTranslation} from 'react-i18next';
import type {RefundRead} from '../../../services/api';
import {IconTile, Row} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useCurrentUser} from '../../auth';

const TILES = {
  pending: {icon: 'time-outline', tone: 'warning'},
  succeeded: {icon: 'arrow-undo-outline', tone: 'neutral'},
  failed: {icon: 'alert-circle-outline', tone: 'danger'},
} as const;

interface RefundRowProps {
  refund: RefundRead;
}

export function RefundRow({refund}: RefundRowProps) {
  const {t} = useTranslation();
  const {role} = useCurrentUser();
  const {formatMoney, formatTimestamp} = useFormatters();
  // The firm still owes a failed refund, and the customer can do nothing about the failure.
  const status =
    refund.status === 'failed' && role === 'customer'
      ? 'pending'
      : refund.status;

  return (
    <Row
      leading={<IconTile {...TILES[status]} />}
      title={t(`payments.history.refund.${status}`, {
        amount: formatMoney(refund.amount),
      })}
      subtitle={joinDetails(
        formatTimestamp(refund.refundedAt ?? refund.createdAt),
        t(`payments.refundReason.${refund.reason}`),
      )}
    />
  );
}
