import {useTranslation} from 'react-i18next';
import {Avatar, Card, IconButton, Note, Row} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useAbsenceRemoval} from '../hooks/useAbsenceRemoval';
import {useTimeOffFormatters} from '../hooks/useTimeOffFormatters';
import type {Absence} from '../utils/absence.utils';
import {AbsenceActions} from './AbsenceActions';
import {AbsenceRemovalSheet} from './AbsenceRemovalSheet';

interface AbsenceCardProps {
  absence: Absence;
}

export function AbsenceCard({absence}: AbsenceCardProps) {
  const {t} = useTranslation();
  const {formatPeriod, formatOpenJobs} = useTimeOffFormatters();
  const {isOffline} = useOfflineStatus();
  const sheet = useDisclosure();
  const {confirmRemoval, isPending} = useAbsenceRemoval(sheet.close);
  const {engineerName: name, days} = absence;
  const period = formatPeriod(absence.period);
  const hasOpenJobs = days.some(day => day.openJobCount > 0);

  return (
    <Card>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={period}
        numberOfLines={2}
        accessory={
          <IconButton
            icon="trash-outline"
            color="secondaryText"
            label={t('staff.removal.action', {name, period})}
            isDisabled={isOffline || isPending}
            onPress={
              days.length > 1 ? sheet.open : () => confirmRemoval(absence)
            }
          />
        }
      />
      <Note
        icon={hasOpenJobs ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        color={hasOpenJobs ? 'warning' : undefined}
        text={joinDetails(
          formatOpenJobs(days),
          days.some(day => day.isCapacityReduced) &&
            t('staff.capacity.reduced'),
        )}
      />
      <AbsenceActions absence={absence} />
      <AbsenceRemovalSheet
        absence={absence}
        isOpen={sheet.isOpen}
        isLoading={isPending}
        onClose={sheet.close}
        onRemove={confirmRemoval}
      />
    </Card>
  );
}
