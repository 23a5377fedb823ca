import {useTranslation} from 'react-i18next';
import {
  IconButton,
  ListCard,
  Row,
  Sheet,
  SubmitButton,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {useTimeOffFormatters} from '../hooks/useTimeOffFormatters';
import {buildOneDayAbsence, type Absence} from '../utils/absence.utils';

interface AbsenceRemovalSheetProps {
  absence: Absence;
  isOpen: boolean;
  isLoading: boolean;
  onClose: () => void;
  /** Receives the whole absence, or one of its days. */
  onRemove: (absence: Absence) => void;
}

export function AbsenceRemovalSheet({
  absence,
  isLoading,
  onRemove,
  ...sheetProps
}: AbsenceRemovalSheetProps) {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const {formatOpenJobs} = useTimeOffFormatters();
  const {isOffline} = useOfflineStatus();

  return (
    <Sheet
      {...sheetProps}
      title={absence.engineerName}
      footer={
        <SubmitButton
          variant="destructive"
          size="large"
          label={t('staff.removal.allDays', {dayCount: absence.days.length})}
          isLoading={isLoading}
          onPress={() => onRemove(absence)}
        />
      }>
      <ListCard>
        {absence.days.map(day => (
          <Row
            key={day.date}
            icon="calendar-outline"
            title={formatDay(day.date)}
            subtitle={formatOpenJobs([day])}
            accessory={
              <IconButton
                icon="trash-outline"
                color="secondaryText"
                label={t('staff.removal.oneDay', {day: formatDay(day.date)})}
                isDisabled={isOffline || isLoading}
                onPress={() => onRemove(buildOneDayAbsence(day))}
              />
            }
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
