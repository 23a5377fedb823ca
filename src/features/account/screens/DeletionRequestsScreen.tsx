import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  EmptyState,
  QueryList,
  Screen,
} from '../../../shared/components';
import {DeletionRequestCard} from '../components/DeletionRequestCard';
import {useDeletionRequests} from '../hooks/useAccountDeletion';

export function DeletionRequestsScreen() {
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
          />
        }
      />
    </Screen>
  );
}
