import {useTranslation} from 'react-i18next';
import {
  ButtonRow,
  ErrorNotice,
  Note,
  SectionHeader,
  SubmitButton,
} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {VisitSummaryCard} from '../../payments';
import {useCancelRequest} from '../hooks/useCancelRequest';
import type {ServiceRequestProps} from '../requests.types';
import {isTooLateToReschedule} from '../utils/status.utils';
import {CallOfficeButton} from './CallOfficeButton';
import {RescheduleSheet} from './RescheduleSheet';

export function VisitSection({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const {isOffline} = useOfflineStatus();
  const rescheduleSheet = useDisclosure();
  const cancellation = useCancelRequest(serviceRequest);
  const {reference, canReschedule, allowedTransitions} = serviceRequest;
  const canCancel = allowedTransitions.includes('cancelled');
  const hasActions = canReschedule || canCancel;

  if (rescheduleSheet.isOpen && !canReschedule) {
    rescheduleSheet.close();
  }

  return (
    <>
      <SectionHeader title={t('requests.detail.visit')} caption={reference} />
      <VisitSummaryCard serviceRequest={serviceRequest} />
      {canCancel && (
        <ErrorNotice
          error={cancellation.error}
          onRetry={cancellation.confirmCancellation}
        />
      )}
      {isTooLateToReschedule(serviceRequest) && (
        <Note
          icon="information-circle-outline"
          text={t('requests.reschedule.tooLate')}
        />
      )}
      {hasActions && (
        <ButtonRow>
          {canReschedule ? (
            <SubmitButton
              variant="tinted"
              icon="calendar-outline"
              label={t('requests.reschedule.action')}
              offlineMessage={null}
              onPress={rescheduleSheet.open}
            />
          ) : (
            <CallOfficeButton />
          )}
          {canCancel && (
            <SubmitButton
              variant="destructive"
              label={t('requests.cancel.action')}
              offlineMessage={null}
              isLoading={cancellation.isPending}
              onPress={cancellation.confirmCancellation}
            />
          )}
        </ButtonRow>
      )}
      {hasActions && isOffline && (
        <Note
          icon="cloud-offline-outline"
          text={t('requests.detail.offline')}
        />
      )}
      <RescheduleSheet
        serviceRequest={serviceRequest}
        isOpen={rescheduleSheet.isOpen}
        onClose={rescheduleSheet.close}
      />
    </>
  );
}
