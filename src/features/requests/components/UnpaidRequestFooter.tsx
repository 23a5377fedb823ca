import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {SharePaymentLinkButton} from '../../payments';
import {useIsOffice} from '../hooks/useIsOffice';
import type {ServiceRequestProps} from '../requests.types';
import {OfflineHint} from './OfflineHint';

export function UnpaidRequestFooter({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatMoney} = useFormatters();
  const isOffice = useIsOffice();

  return (
    <>
      <SubmitButton
        icon={isOffice ? 'cash-outline' : 'card-outline'}
        label={t(
          isOffice ? 'requests.detail.collect' : 'payments.reviewAndPay',
          {amount: formatMoney(serviceRequest.total)},
        )}
        offlineMessage={null}
        onPress={() =>
          navigation.navigate('Payment', {requestId: serviceRequest.id})
        }
      />
      <SharePaymentLinkButton serviceRequest={serviceRequest} />
      <OfflineHint />
    </>
  );
}
