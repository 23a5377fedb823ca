import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ButtonRow, SubmitButton} from '../../../shared/components';
import {useCapacityReductionOffer} from '../hooks/useCapacityReductionOffer';
import type {Absence} from '../utils/absence.utils';

interface AbsenceActionsProps {
  absence: Absence;
}

export function AbsenceActions({
  absence: {period, engineerName, days},
}: AbsenceActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {offerReduction, isPending} = useCapacityReductionOffer();
  // Auto-assign covers one day, so the button leads to each day with jobs in turn.
  const date = days.find(day => day.openJobCount > 0)?.date;
  const canReduceCapacity = days.some(day => day.canReduceCapacity);

  if (!date && !canReduceCapacity) {
    return null;
  }
  return (
    <ButtonRow>
      {date && (
        <SubmitButton
          variant="tinted"
          label={t('staff.timeOff.reassign')}
          offlineMessage={null}
          onPress={() => navigation.navigate('AutoAssign', {date})}
        />
      )}
      {canReduceCapacity && (
        <SubmitButton
          variant="tinted"
          label={t('staff.capacity.reduce')}
          offlineMessage={null}
          isLoading={isPending}
          onPress={() => offerReduction(period, engineerName)}
        />
      )}
    </ButtonRow>
  );
}
