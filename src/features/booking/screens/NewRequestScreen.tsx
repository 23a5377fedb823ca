import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ServiceRequestDetail} from '../../../services/api';
import {BackHeader, QueryScreen} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {useCurrentUser} from '../../auth';
import {useServiceRequest} from '../../payments';
import type {BookingScope} from '../booking.types';
import {BookingForm} from '../components/BookingForm';
import {SelectionSkeleton} from '../components/SelectionSkeleton';
import {useBookingCatalog} from '../hooks/useBookingQueries';
import {getDraftKey} from '../utils/draft.utils';

export function NewRequestScreen({route}: ScreenProps<'NewRequest'>) {
  const {customerId, sourceRequestId, followUpOfId} = route.params ?? {};
  const isCustomer = useCurrentUser().role === 'customer';
  const sourceId = followUpOfId ?? sourceRequestId;

  function renderForm(source?: ServiceRequestDetail) {
    const scope = {
      ownerId: isCustomer ? undefined : (source?.customerId ?? customerId),
      source,
      isFollowUp: followUpOfId !== undefined,
    };
    return <CatalogLoader key={getDraftKey(scope)} scope={scope} />;
  }

  return sourceId ? (
    <SourceLoader requestId={sourceId}>{renderForm}</SourceLoader>
  ) : (
    renderForm()
  );
}

interface SourceLoaderProps {
  requestId: string;
  children: (source: ServiceRequestDetail) => ReactNode;
}

function SourceLoader({requestId, children}: SourceLoaderProps) {
  const {t} = useTranslation();
  const query = useServiceRequest(requestId);

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('booking.title')} />}>
      {children}
    </QueryScreen>
  );
}

interface CatalogLoaderProps {
  scope: BookingScope;
}

function CatalogLoader({scope}: CatalogLoaderProps) {
  const {t} = useTranslation();
  const query = useBookingCatalog(scope.ownerId);

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('booking.title')} />}
      skeleton={<SelectionSkeleton />}>
      {catalog => <BookingForm scope={scope} catalog={catalog} />}
    </QueryScreen>
  );
}
