import {useTranslation} from 'react-i18next';
import {
  Button,
  ListCard,
  Notice,
  Screen,
  SectionHeader,
  SuccessHero,
} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useStackNavigation} from '../../../shared/navigation';
import {joinDetails} from '../../../shared/utils/text.utils';
import {ReceiptButton, WorkReportSection} from '../../requests';
import {useOpenJobs} from '../hooks/useJobs';
import type {JobProps} from '../jobs.types';
import {findNextJob, hasDueJobs} from '../utils/schedule.utils';
import {JobRow} from './JobRow';
import {NoJobsDueNotice} from './NoJobsDueNotice';
import {UnsettledChargesNotice} from './UnsettledChargesNotice';

export function CompletionSummary({job}: JobProps) {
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
