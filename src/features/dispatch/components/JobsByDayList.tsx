import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ListDispatchJobsData} from '../../../services/api';
import {EmptyState, QueryList} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useDispatchJobs} from '../hooks/useDispatchJobs';
import {renderAutoAssignHeader} from './AutoAssignHeader';
import {DispatchJobRow} from './DispatchJobRow';

interface JobsByDayListProps {
  filters: NonNullable<ListDispatchJobsData['query']>;
}

export function JobsByDayList({filters}: JobsByDayListProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay} = useFormatters();
  const query = useDispatchJobs(filters);

  return (
    <QueryList
      query={query}
      layout="rows"
      getKey={job => job.id}
      renderItem={job => <DispatchJobRow job={job} />}
      getSectionTitle={job => formatDay(job.date)}
      renderSectionHeader={
        filters.queue === 'engineer_off' ? renderAutoAssignHeader : undefined
      }
      empty={
        <EmptyState
          illustration="jobs"
          title={t('dispatch.list.emptyTitle')}
          message={t('dispatch.list.emptyMessage')}
          action={{label: t('common.done'), onPress: navigation.goBack}}
        />
      }
    />
  );
}
