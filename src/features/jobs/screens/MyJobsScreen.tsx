import {Screen} from '../../../shared/components';
import {LocationSharingBanner, useSharedRequestId} from '../../tracking';
import {MyJobsHeader} from '../components/MyJobsHeader';
import {OpenJobsList} from '../components/OpenJobsList';
import {useJobCounts, useOpenJobs} from '../hooks/useJobs';
import {useOfflineJobCache} from '../hooks/useOfflineJobCache';
import {useRemovedJobCleanup} from '../hooks/useRemovedJobCleanup';

export function MyJobsScreen() {
  const sharedRequestId = useSharedRequestId();
  const countsQuery = useJobCounts();
  const {query, jobs} = useOpenJobs();
  useOfflineJobCache(jobs, query.dataUpdatedAt);
  useRemovedJobCleanup({query, jobs});
  const jobOnTheWay =
    jobs.find(job => job.id === sharedRequestId) ??
    jobs.find(job => job.status === 'on_the_way');

  return (
    <Screen
      isScrollable={false}
      header={<MyJobsHeader counts={countsQuery.data} />}
      banner={
        jobOnTheWay && <LocationSharingBanner serviceRequest={jobOnTheWay} />
      }>
      <OpenJobsList
        query={query}
        jobs={jobs}
        onRefresh={() => Promise.all([query.refetch(), countsQuery.refetch()])}
      />
    </Screen>
  );
}
