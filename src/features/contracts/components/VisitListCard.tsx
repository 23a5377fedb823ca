import {useTranslation} from 'react-i18next';
import type {ContractRead, ServiceRequestSummary} from '../../../services/api';
import {IconTile, ListCard, Row} from '../../../shared/components';
import {useNextVisitText} from '../hooks/useNextVisitText';
import {VisitRow} from './VisitRow';

interface VisitListCardProps {
  contract: ContractRead;
  visits: ServiceRequestSummary[];
}

export function VisitListCard({contract, visits}: VisitListCardProps) {
  const {t} = useTranslation();
  const nextVisitText = useNextVisitText(contract);
  const {isVisitDue, openVisitCount} = contract;
  const bookedVisits = visits.filter(visit => visit.status !== 'cancelled');
  const earlierVisitCount =
    contract.visitsUsed + openVisitCount - bookedVisits.length;
  const isEmpty =
    !nextVisitText && bookedVisits.length === 0 && earlierVisitCount <= 0;

  return (
    <ListCard>
      {nextVisitText && (
        <Row
          leading={
            <IconTile
              icon="time-outline"
              tone={isVisitDue ? 'warning' : 'neutral'}
            />
          }
          title={t('contracts.detail.nextVisit')}
          subtitle={nextVisitText}
        />
      )}
      {bookedVisits.map(visit => (
        <VisitRow key={visit.id} visit={visit} />
      ))}
      {earlierVisitCount > 0 && (
        <Row
          leading={<IconTile icon="checkmark-done" tone="success" />}
          title={t('contracts.detail.earlierVisits', {
            count: earlierVisitCount,
          })}
          subtitle={t('contracts.detail.earlierVisitsHint')}
        />
      )}
      {isEmpty && (
        <Row
          leading={<IconTile icon="calendar-outline" tone="neutral" />}
          title={t('contracts.detail.noVisits')}
        />
      )}
    </ListCard>
  );
}
