import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ServiceRequestDetail} from '../../../services/api';
import {EmptyState, QueryList} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import type {OpenJobs} from '../hooks/useJobs';
import {
  findNextJob,
  hasDueJobs,
  sortJobsBySection,
} from '../utils/schedule.utils';
import {JobRow} from './JobRow';
import {NextJobRow} from './NextJobRow';
import {NoJobsDueNotice} from './NoJobsDueNotice';

interface OpenJobsListProps extends OpenJobs {
  onRefresh: () => Promise<unknown>;
}

export function OpenJobsList({query, jobs, onRefresh}: OpenJobsListProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentDate} = useFirmConfig();
  const {formatDay} = useFormatters();
  const nextJob = findNextJob(jobs, currentDate);
  const pages = [{items: sortJobsBySection(jobs, nextJob, currentDate)}];

  function getSectionTitle(job: ServiceRequestDetail): string {
    if (job.date < currentDate) {
      return t('jobs.sections.overdue');
    }
    if (job === nextJob) {
      return t('jobs.sections.next');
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
    <QueryList
      query={{...query, data: query.data && {pages}}}
      layout="rows"
      getKey={job => job.id}
      getSectionTitle={getSectionTitle}
      renderItem={renderJob}
      onRefresh={onRefresh}
      header={
        jobs.length > 0 && !hasDueJobs(jobs, currentDate) && <NoJobsDueNotice />
      }
      empty={
        <EmptyState
          illustration="jobs"
          title={t('jobs.emptyTitle')}
          message={t('jobs.emptyMessage')}
        />
      }
    />
  );
}
