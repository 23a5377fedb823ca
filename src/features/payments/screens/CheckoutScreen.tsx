import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHeader, Icon, Screen} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {WebPage} from '../../browser';
import {useServiceRequest} from '../hooks/useServiceRequest';
import {isReturnUrl} from '../utils/checkout.utils';

/** Displays the provider's page. The Payment screen beneath it reads and shows the result. */
export function CheckoutScreen({route, navigation}: ScreenProps<'Checkout'>) {
  const {requestId, paymentId, url} = route.params;
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const {data: serviceRequest} = useServiceRequest(requestId);
  const [hasReturned, setHasReturned] = useState(false);
  // A payment in a bank's app ends without any navigation in the web view.
  const hasEnded = serviceRequest?.payments.some(
    payment => payment.id === paymentId && payment.status !== 'created',
  );
  const shouldClose = isFocused && (hasReturned || hasEnded);

  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [shouldClose, navigation]);

  // 3-D Secure visits arbitrary bank origins, so every other web address loads.
  function shouldLoadWebUrl(nextUrl: string): boolean {
    const isReturning = isReturnUrl(nextUrl, paymentId);
    if (isReturning) {
      setHasReturned(true);
    }
    return !isReturning;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader
          title={t('payments.checkoutTitle')}
          backAction="close"
          accessory={<Icon name="lock-closed" size={18} color="success" />}
        />
      }>
      <WebPage
        url={url}
        label={t('payments.checkoutTitle')}
        shouldLoadWebUrl={shouldLoadWebUrl}
      />
    </Screen>
  );
}
