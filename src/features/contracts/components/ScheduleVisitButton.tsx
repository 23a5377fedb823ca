import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ContractRead} from '../../../services/api';
import {SubmitButton, Text} from '../../../shared/components';
import {useScheduleBlockReason} from '../hooks/useScheduleBlockReason';

interface ScheduleVisitButtonProps {
  contract: ContractRead;
}

export function ScheduleVisitButton({contract}: ScheduleVisitButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const blockReason = useScheduleBlockReason(contract);

  return (
    <>
      <SubmitButton
        icon="calendar-outline"
        label={t('contracts.schedule.title')}
        isDisabled={blockReason !== null}
        offlineMessage={blockReason ? null : undefined}
        onPress={() =>
          navigation.navigate('ScheduleVisit', {contractId: contract.id})
        }
      />
      {blockReason && (
        <Text variant="caption" align="center">
          {blockReason}
        </Text>
      )}
    </>
  );
}
