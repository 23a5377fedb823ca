import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  EmptyState,
  QueryList,
  Screen,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {DeletionRequestCard} from '../components/DeletionRequestCard';
import {useDeletionRequests} from '../hooks/useAccountDeletion';

export function DeletionRequestsScreen({
  navigation,
}: ScreenProps<'DeletionRequests'>) {
  const {t} = useTranslation();
  const query = useDeletionRequests();

  return (
    <Screen
      isScrollable={false}
      header={<BackHeader title={t('account.queue.title')} />}>
      <QueryList
        query={query}
        getKey={deletionRequest => deletionRequest.userId}
        renderItem={deletionRequest => (
          <DeletionRequestCard deletionRequest={deletionRequest} />
        )}
        empty={
          <EmptyState
            illustration="people"
            title={t('account.queue.emptyTitle')}
            message={t('account.queue.emptyMessage')}
            action={{
              variant: 'tinted',
              icon: 'search',
              label: t('account.queue.findCustomer'),
              onPress: () => navigation.navigate('Customers'),
            }}
          />
        }
      />
    </Screen>
  );
}
