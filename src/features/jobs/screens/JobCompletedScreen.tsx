import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  Button,
  ListCard,
  Notice,
  QueryScreen,
  Screen,
  SectionHeader,
  SuccessHero,
} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useStackNavigation, type ScreenProps} from '../../../shared/navigation';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useServiceRequest} from '../../payments';
import {ReceiptButton, WorkReportSection} from '../../requests';
import {JobRow} from '../components/JobRow';
import {NoJobsDueNotice} from '../components/NoJobsDueNotice';
import {UnsettledChargesNotice} from '../components/UnsettledChargesNotice';
import {useOpenJobs} from '../hooks/useJobs';
import type {JobProps} from '../jobs.types';
import {findNextJob, hasDueJobs} from '../utils/schedule.utils';

export function JobCompletedScreen({route}: ScreenProps<'JobCompleted'>) {
  const {t} = useTranslation();
  const query = useServiceRequest(route.params.requestId);

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('jobs.detail.title')} />}>
      {job => <CompletionSummary job={job} />}
    </QueryScreen>
  );
}

function CompletionSummary({job}: JobProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {currentDate} = useFirmConfig();
  const {query, jobs} = useOpenJobs();
  // The cached list contains `job` until it is refetched.
  const otherJobs = jobs.filter(({id}) => id !== job.id);
  const nextJob = findNextJob(otherJobs, currentDate);
  const isResolved = job.outcome === 'resolved';

  return (
    <Screen
      header={
        <SuccessHero
          title={t(
            isResolved
              ? 'jobs.completed.resolved'
              : 'jobs.completed.unresolved',
          )}
          subtitle={joinDetails(job.customerName, job.reference)}
        />
      }
      footer={
        <Button
          label={t('jobs.completed.back')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Jobs'})}
        />
      }>
      <UnsettledChargesNotice job={job} />
      {!isResolved && <Notice message={t('jobs.completion.officeFollowsUp')} />}
      {query.isSuccess && !hasDueJobs(otherJobs, currentDate) && (
        <NoJobsDueNotice />
      )}
      {nextJob && (
        <>
          <SectionHeader title={t('jobs.sections.next')} />
          <ListCard>
            <JobRow
              job={nextJob}
              hasDate
              onPress={() =>
                navigation.popTo('RequestDetail', {requestId: nextJob.id})
              }
            />
          </ListCard>
        </>
      )}
      <WorkReportSection serviceRequest={job} />
      {job.receiptUrl && <ReceiptButton url={job.receiptUrl} />}
    </Screen>
  );
}
