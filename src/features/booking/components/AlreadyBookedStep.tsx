import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  Button,
  EmptyState,
  QueryView,
  Screen,
  StatusBadge,
} from '../../../shared/components';
import {useStackNavigation} from '../../../shared/navigation';
import {useServiceRequest, VisitSummaryCard} from '../../payments';

interface AlreadyBookedStepProps {
  requestId: string;
  onDiscardDraft: () => void;
}

export function AlreadyBookedStep({
  requestId,
  onDiscardDraft,
}: AlreadyBookedStepProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const query = useServiceRequest(requestId);
  const status = query.data?.status;
  const isUnpaid = status === 'pending_payment';

  function handleOpenRequest() {
    navigation.replace(isUnpaid ? 'Payment' : 'RequestDetail', {requestId});
    onDiscardDraft();
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t('booking.title')}
          accessory={status && <StatusBadge status={status} />}
        />
      }
      footer={
        <>
          <Button
            label={t(`booking.alreadyBooked.${isUnpaid ? 'pay' : 'view'}`)}
            onPress={handleOpenRequest}
          />
          <Button
            variant="tinted"
            label={t('booking.alreadyBooked.startNew')}
            onPress={onDiscardDraft}
          />
        </>
      }>
      <EmptyState
        isCompact
        illustration="calendar"
        title={t('booking.alreadyBooked.heading')}
        message={t('booking.alreadyBooked.message')}
      />
      <QueryView query={query} isCompact>
        {serviceRequest => <VisitSummaryCard serviceRequest={serviceRequest} />}
      </QueryView>
    </Screen>
  );
}
