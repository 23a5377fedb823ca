import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  EmptyState,
  QueryList,
  Screen,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {UnpaidChargeCard} from '../components/UnpaidChargeCard';
import {useUnpaidCharges} from '../hooks/useExtraCharges';

export function UnpaidChargesScreen({
  navigation,
}: ScreenProps<'UnpaidCharges'>) {
  const {t} = useTranslation();
  const query = useUnpaidCharges();

  return (
    <Screen
      isScrollable={false}
      header={<BackHeader title={t('extraCharges.unpaid.title')} />}>
      <QueryList
        query={query}
        layout="cards"
        getKey={extraCharge => extraCharge.id}
        renderItem={extraCharge => (
          <UnpaidChargeCard
            extraCharge={extraCharge}
            onPress={() =>
              navigation.navigate('RequestDetail', {
                requestId: extraCharge.requestId,
              })
            }
          />
        )}
        empty={
          <EmptyState
            illustration="money"
            title={t('extraCharges.unpaid.emptyTitle')}
            message={t('extraCharges.unpaid.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
