import {useTranslation} from 'react-i18next';
import type {RefundSummary} from '../../../services/api';
import {useFormatters} from '../../../shared/hooks/useFormatters';

export function useRefundText(refund: RefundSummary | null): string | null {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();

  if (refund === null) {
    return null;
  }
  return refund.refundedAt
    ? t('requests.card.refunded', {date: formatDate(refund.refundedAt)})
    : t('requests.card.refundPending');
}
