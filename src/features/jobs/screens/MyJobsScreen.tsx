import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ServiceRequestDetail} from '../../../services/api';
import {
  EmptyState,
  Notice,
  QueryList,
  Screen,
} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {LocationSharingBanner} from '../../tracking';
import {JobRow} from '../components/JobRow';
import {MyJobsHeader} from '../components/MyJobsHeader';
import {NextJobRow} from '../components/NextJobRow';
import {useJobCounts, useOpenJobs} from '../hooks/useJobs';
import {useOfflineJobCache} from '../hooks/useOfflineJobCache';
import {arrangeJobs, findNextJob} from '../utils/schedule.utils';

export function MyJobsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentDate} = useFirmConfig();
  const {formatDay} = useFormatters();
  const countsQuery = useJobCounts();
  const {query: jobsQuery, jobs} = useOpenJobs();
  useOfflineJobCache(jobs, jobsQuery.dataUpdatedAt);

  const nextJob = findNextJob(jobs, currentDate);
  const pages = [{items: arrangeJobs(jobs, nextJob, currentDate)}];
  const jobOnTheWay = jobs.find(job => job.status === 'on_the_way');
  const isTodayClear =
    !nextJob && jobs.length > 0 && jobs[0].date > currentDate;

  function getSectionTitle(job: ServiceRequestDetail): string {
    if (job === nextJob) {
      return t('jobs.sections.next');
    }
    if (job.date < currentDate) {
      return t('jobs.sections.overdue');
    }
    return job.date === currentDate
      ? t('jobs.sections.laterToday')
      : formatDay(job.date);
  }

  function renderJob(job: ServiceRequestDetail) {
    const openJob = () =>
      navigation.navigate('RequestDetail', {requestId: job.id});
    return job === nextJob ? (
      <NextJobRow job={job} onPress={openJob} />
    ) : (
      <JobRow job={job} hasDate={job.date < currentDate} onPress={openJob} />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<MyJobsHeader counts={countsQuery.data} />}
      banner={
        jobOnTheWay && <LocationSharingBanner serviceRequest={jobOnTheWay} />
      }>
      <QueryList
        query={{...jobsQuery, data: jobsQuery.data && {pages}}}
        layout="rows"
        getKey={job => job.id}
        getSectionTitle={getSectionTitle}
        renderItem={renderJob}
        onRefresh={() =>
          Promise.all([jobsQuery.refetch(), countsQuery.refetch()])
        }
        header={
          isTodayClear && (
            <Notice
              tone="success"
              icon="checkmark-circle-outline"
              message={t('jobs.todayClear')}
            />
          )
        }
        empty={
          <EmptyState
            illustration="jobs"
            title={t('jobs.emptyTitle')}
            message={t('jobs.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
