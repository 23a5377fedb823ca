import {useTranslation} from 'react-i18next';
import type {ProposedAssignment} from '../../../services/api';
import {
  Avatar,
  Badge,
  ListCard,
  Note,
  Row,
  SelectionRow,
  ServiceTile,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useJobFormatters} from '../hooks/useJobFormatters';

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
  const {formatFit, formatJobTitle} = useJobFormatters();

  return (
    <ListCard>
      <SelectionRow
        role="checkbox"
        leading={<ServiceTile drawing={job.service.illustration} />}
        title={formatJobTitle(job)}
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
      <Row
        leading={<Avatar name={engineer.name} />}
        title={engineer.name}
        subtitle={formatFit(engineer)}
        numberOfLines={2}
        trailing={
          engineer.isBusy && (
            <Badge tone="warning" label={t('dispatch.fit.busy')} />
          )
        }
      />
      {job.engineerName !== null && (
        <Note
          icon="swap-horizontal"
          text={t('dispatch.autoAssign.replaces', {name: job.engineerName})}
        />
      )}
    </ListCard>
  );
}
