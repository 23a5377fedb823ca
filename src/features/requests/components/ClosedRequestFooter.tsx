import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ButtonRow, SubmitButton, Text} from '../../../shared/components';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import type {ServiceRequestProps} from '../requests.types';
import {ReceiptButton} from './ReceiptButton';

export function ClosedRequestFooter({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isOffline} = useOfflineStatus();
  const {id, contractId, customerName, receiptUrl} = serviceRequest;
  const isCustomerErased = customerName === '';

  function handleBookAgain() {
    if (contractId) {
      navigation.navigate('ScheduleVisit', {contractId});
    } else {
      navigation.navigate('NewRequest', {sourceRequestId: id});
    }
  }

  return (
    <>
      <ButtonRow>
        {receiptUrl && <ReceiptButton url={receiptUrl} />}
        <SubmitButton
          variant={receiptUrl ? 'tinted' : 'primary'}
          icon="repeat-outline"
          label={t('requests.detail.bookAgain')}
          isDisabled={isCustomerErased}
          offlineMessage={null}
          onPress={handleBookAgain}
        />
      </ButtonRow>
      {isOffline && (
        <Text variant="caption" align="center">
          {t('common.offline.actionDisabled')}
        </Text>
      )}
    </>
  );
}
