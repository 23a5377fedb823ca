import {useTranslation} from 'react-i18next';
import {ErrorNotice, QueryList, Screen} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {renderAutoAssignHeader} from '../components/AutoAssignHeader';
import {BoardEmptyState} from '../components/BoardEmptyState';
import {BoardHeader} from '../components/BoardHeader';
import {BoardToolbar} from '../components/BoardToolbar';
import {DispatchJobRow} from '../components/DispatchJobRow';
import {FollowUpsCard} from '../components/FollowUpsCard';
import {QueueSection} from '../components/QueueSection';
import {useBoardFilter} from '../hooks/useBoardFilter';
import {useBoardSummary, useDispatchJobs} from '../hooks/useDispatchJobs';

export function DispatchBoardScreen() {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const filter = useBoardFilter();
  const summaryQuery = useBoardSummary(filter.date);
  const jobsQuery = useDispatchJobs({
    date: filter.date,
    status: filter.statuses,
  });
  const summary = summaryQuery.data;
  const isUnassignedGroup = filter.statusGroup === 'unassigned';
  const groupTitle = t(`dispatch.statusGroups.${filter.statusGroup}`);

  // Overdue jobs precede every list; the other queues are part of the dispatcher's default view.
  const queueSections = summary?.queues
    .filter(({queue}) => queue === 'overdue' || isUnassignedGroup)
    .map(item =>
      item.queue === 'follow_up' ? (
        <FollowUpsCard
          key={item.queue}
          jobCount={item.jobCount}
          maxCount={summary.maxCount}
        />
      ) : (
        <QueueSection key={item.queue} {...item} maxCount={summary.maxCount} />
      ),
    );
  const hasQueues = Boolean(queueSections?.length);
  const summaryError = jobsQuery.data && !summary && summaryQuery.error && (
    <ErrorNotice error={summaryQuery.error} onRetry={summaryQuery.refetch} />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <BoardHeader
          filter={filter}
          summary={summaryQuery.isPlaceholderData ? undefined : summary}
        />
      }>
      <BoardToolbar
        filter={filter}
        unassignedDates={summary?.unassignedDates}
      />
      <QueryList
        // A new filter starts at the top of its list.
        key={`${filter.statusGroup}:${filter.date}`}
        query={jobsQuery}
        layout="rows"
        getKey={job => job.id}
        renderItem={job => <DispatchJobRow job={job} />}
        getSectionTitle={job =>
          filter.date ? groupTitle : formatDay(job.date)
        }
        renderSectionHeader={
          isUnassignedGroup ? renderAutoAssignHeader : undefined
        }
        header={hasQueues ? queueSections : summaryError}
        empty={<BoardEmptyState filter={filter} isCompact={hasQueues} />}
        onRefresh={() =>
          Promise.all([jobsQuery.refetch(), summaryQuery.refetch()])
        }
      />
    </Screen>
  );
}
