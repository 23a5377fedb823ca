import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  EmptyState,
  QueryList,
  Screen,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import type {ScreenProps} from '../../../shared/navigation';
import {useServiceRequests} from '../../requests';
import {JobRow} from '../components/JobRow';

export function DoneJobsScreen({navigation}: ScreenProps<'DoneJobs'>) {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const query = useServiceRequests({status: ['completed'], order: 'latest'});

  return (
    <Screen
      isScrollable={false}
      header={<BackHeader title={t('jobs.done.title')} />}>
      <QueryList
        query={query}
        layout="rows"
        getKey={job => job.id}
        getSectionTitle={job => formatDay(job.date)}
        renderItem={job => (
          <JobRow
            job={job}
            onPress={() =>
              navigation.navigate('RequestDetail', {requestId: job.id})
            }
          />
        )}
        empty={
          <EmptyState
            illustration="jobs"
            title={t('jobs.done.emptyTitle')}
            message={t('jobs.done.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
