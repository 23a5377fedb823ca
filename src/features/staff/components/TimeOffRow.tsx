import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {TimeOffRead} from '../../../services/api';
import {
  Avatar,
  ButtonRow,
  IconButton,
  Row,
  SubmitButton,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {joinDetails} from '../../../shared/utils/text.utils';
import {
  useCapacityReductionOffer,
  useTimeOffRemoval,
} from '../hooks/useTimeOff';

interface TimeOffRowProps {
  timeOff: TimeOffRead;
}

export function TimeOffRow({timeOff}: TimeOffRowProps) {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const {isOffline} = useOfflineStatus();
  const confirmRemoval = useTimeOffRemoval();
  const {engineerName: name, date, openJobCount} = timeOff;

  return (
    <>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(
          openJobCount > 0
            ? t('staff.timeOff.openJobs', {count: openJobCount})
            : t('staff.timeOff.noJobs'),
          timeOff.isCapacityReduced && t('staff.capacity.reduced'),
        )}
        numberOfLines={2}
        accessory={
          <IconButton
            icon="trash-outline"
            color="secondaryText"
            label={t('staff.removal.action', {name, day: formatDay(date)})}
            isDisabled={isOffline}
            onPress={() => confirmRemoval(timeOff)}
          />
        }
      />
      {(openJobCount > 0 || timeOff.canReduceCapacity) && (
        <TimeOffActions timeOff={timeOff} />
      )}
    </>
  );
}

function TimeOffActions({timeOff}: TimeOffRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const offerReduction = useCapacityReductionOffer();
  const {engineerId, engineerName, date} = timeOff;

  return (
    <ButtonRow>
      {timeOff.openJobCount > 0 && (
        <SubmitButton
          variant="tinted"
          label={t('staff.timeOff.reassign')}
          offlineMessage={null}
          onPress={() => navigation.navigate('AutoAssign', {date})}
        />
      )}
      {timeOff.canReduceCapacity && (
        <SubmitButton
          variant="tinted"
          label={t('staff.capacity.reduce')}
          offlineMessage={null}
          onPress={() =>
            offerReduction(
              {engineerId, fromDate: date, toDate: date},
              engineerName,
            )
          }
        />
      )}
    </ButtonRow>
  );
}
