import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {JobQueueSummary} from '../../../services/api';
import {Badge, ListCard, SectionHeader} from '../../../shared/components';
import {formatCount} from '../utils/count.utils';
import {DispatchJobRow} from './DispatchJobRow';

interface QueueSectionProps extends JobQueueSummary {
  maxCount: number;
}

export function QueueSection({
  queue,
  jobCount,
  firstJobs,
  maxCount,
}: QueueSectionProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const title = t(`dispatch.queues.${queue}`);
  const seeAllAction = {
    label: t('common.seeAll'),
    accessibilityLabel: `${t('common.seeAll')}: ${title}`,
    onPress: () => navigation.navigate('JobQueue', {queue}),
  };

  return (
    <>
      <SectionHeader
        title={title}
        badge={
          <Badge
            label={formatCount(jobCount, maxCount)}
            tone={queue === 'overdue' ? 'danger' : 'warning'}
          />
        }
        action={jobCount > firstJobs.length ? seeAllAction : undefined}
      />
      <ListCard>
        {firstJobs.map(job => (
          <DispatchJobRow key={job.id} job={job} hasDate />
        ))}
      </ListCard>
    </>
  );
}
