import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  QueryScreen,
  Screen,
  StatusBadge,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {useServiceRequest} from '../../payments';
import {useServiceName} from '../../serviceTypes';
import {RequestSections} from '../components/RequestSections';
import {RequestSkeleton} from '../components/RequestSkeleton';
import {useRequestFooter} from '../hooks/useRequestFooter';
import type {ServiceRequestProps} from '../requests.types';
import {OPEN_STATUSES} from '../utils/status.utils';

// Keeps the rest of the comment field, its counter and Send rating above the keyboard.
const RATING_COMMENT_MARGIN = 176;

export function RequestDetailScreen({route}: ScreenProps<'RequestDetail'>) {
  const {t} = useTranslation();
  const query = useServiceRequest(route.params.requestId);

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('requests.detail.title')} />}
      skeleton={<RequestSkeleton />}>
      {serviceRequest => (
        <LoadedRequest
          key={serviceRequest.id}
          serviceRequest={serviceRequest}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}

interface LoadedRequestProps extends ServiceRequestProps {
  onRefresh: () => Promise<unknown>;
}

function LoadedRequest({serviceRequest, onRefresh}: LoadedRequestProps) {
  const getServiceName = useServiceName();
  const footer = useRequestFooter(serviceRequest);
  const {status, outcome, service} = serviceRequest;

  return (
    <Screen
      // Closing a request reorders its sections, so the scroll position restarts at the top.
      key={OPEN_STATUSES.includes(status) ? 'open' : 'closed'}
      header={
        <BackHeader
          title={getServiceName(service)}
          accessory={<StatusBadge status={status} outcome={outcome} />}
        />
      }
      footer={footer}
      focusedFieldMargin={RATING_COMMENT_MARGIN}
      onRefresh={onRefresh}>
      <RequestSections serviceRequest={serviceRequest} />
    </Screen>
  );
}
