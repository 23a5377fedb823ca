import {useTranslation} from 'react-i18next';
import type {ProposedAssignment} from '../../../services/api';
import {
  Badge,
  ListCard,
  Note,
  SelectionRow,
  ServiceTile,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useServiceTitle} from '../../serviceTypes';
import {EngineerFitRow} from './EngineerFitRow';

interface ProposalCardProps extends ProposedAssignment {
  isSelected: boolean;
  onToggle: () => void;
}

export function ProposalCard({
  job,
  engineer,
  isSelected,
  onToggle,
}: ProposalCardProps) {
  const {t} = useTranslation();
  const {formatTimeRange} = useFormatters();
  const title = useServiceTitle(job);

  return (
    <ListCard>
      <SelectionRow
        role="checkbox"
        leading={<ServiceTile drawing={job.service.illustration} />}
        title={title}
        subtitle={joinDetails(
          formatTimeRange(job.startTime, job.endTime),
          job.customerName,
        )}
        numberOfLines={2}
        trailing={
          job.isLate && <Badge tone="danger" label={t('dispatch.job.late')} />
        }
        isSelected={isSelected}
        onPress={onToggle}
      />
      <EngineerFitRow engineer={engineer} />
      {job.engineerName !== null && (
        <Note
          icon="swap-horizontal"
          text={t('dispatch.autoAssign.replaces', {name: job.engineerName})}
        />
      )}
    </ListCard>
  );
}
