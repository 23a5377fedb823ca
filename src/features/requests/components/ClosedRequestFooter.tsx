import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ButtonRow, SubmitButton} from '../../../shared/components';
import type {ServiceRequestProps} from '../requests.types';
import {isCustomerErased} from '../utils/status.utils';
import {CallOfficeButton} from './CallOfficeButton';
import {OfflineHint} from './OfflineHint';
import {ReceiptButton} from './ReceiptButton';

export function ClosedRequestFooter({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, service, contractId, needsFollowUp, receiptUrl} = serviceRequest;

  function handleBookAgain() {
    // A repair also has a contractId when a contract visit paid its visit charge.
    if (contractId && service.kind === 'contract_visit') {
      navigation.navigate('ScheduleVisit', {contractId});
    } else {
      navigation.navigate('NewRequest', {sourceRequestId: id});
    }
  }

  return (
    <>
      <ButtonRow>
        {receiptUrl && <ReceiptButton url={receiptUrl} />}
        {/* Booking again would charge for a visit that the office books for free. */}
        {needsFollowUp ? (
          <CallOfficeButton />
        ) : (
          <SubmitButton
            variant={receiptUrl ? 'tinted' : 'primary'}
            icon="repeat-outline"
            label={t('requests.detail.bookAgain')}
            isDisabled={isCustomerErased(serviceRequest)}
            offlineMessage={null}
            onPress={handleBookAgain}
          />
        )}
      </ButtonRow>
      <OfflineHint />
    </>
  );
}
