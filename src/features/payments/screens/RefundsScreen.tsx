import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  EmptyState,
  QueryList,
  Screen,
} from '../../../shared/components';
import {UnsettledRefundCard} from '../components/UnsettledRefundCard';
import {useUnsettledRefunds} from '../hooks/useRefunds';

export function RefundsScreen() {
  const {t} = useTranslation();
  const query = useUnsettledRefunds();

  return (
    <Screen
      isScrollable={false}
      header={<BackHeader title={t('payments.refunds.title')} />}>
      <QueryList
        query={query}
        getKey={refund => refund.id}
        // The list recycles its cells; the key resets a card's mutation state.
        renderItem={refund => (
          <UnsettledRefundCard key={refund.id} refund={refund} />
        )}
        empty={
          <EmptyState
            illustration="money"
            title={t('payments.refunds.emptyTitle')}
            message={t('payments.refunds.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
