import {useTranslation} from 'react-i18next';
import type {DeletionRequest} from '../../../services/api';
import {useFormatters} from '../../../shared/hooks/useFormatters';

/** Returns one sentence for each effect that erasure has besides removing personal data. */
export function useErasureConsequences({
  cancellableRequestCount,
  activeContractCount,
  unpaidChargeTotal,
}: DeletionRequest): string[] {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();

  return [
    cancellableRequestCount > 0 &&
      t('account.queue.cancelledVisits', {count: cancellableRequestCount}),
    activeContractCount > 0 &&
      t('account.queue.cancelledContracts', {count: activeContractCount}),
    unpaidChargeTotal > 0 &&
      t('account.queue.withdrawnCharges', {
        amount: formatMoney(unpaidChargeTotal),
      }),
  ].filter(sentence => sentence !== false);
}
