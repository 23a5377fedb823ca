import {useTranslation} from 'react-i18next';
import {BackHeader, QueryScreen} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {BookingConfirmedView} from '../components/BookingConfirmedView';
import {useServiceRequest} from '../hooks/useServiceRequest';

/** For a booking that needs no payment now. The Payment screen confirms the others. */
export function BookingConfirmedScreen({
  route,
}: ScreenProps<'BookingConfirmed'>) {
  const {t} = useTranslation();
  const query = useServiceRequest(route.params.requestId);

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('payments.booked.staff.title')} />}>
      {serviceRequest => (
        <BookingConfirmedView serviceRequest={serviceRequest} />
      )}
    </QueryScreen>
  );
}
