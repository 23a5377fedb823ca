import {useTranslation} from 'react-i18next';
import type {ServiceRequestSummary} from '../../../services/api';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useToast} from '../../../shared/hooks/useToast';
import {SlotPickerSheet} from '../../slots';
import {useContractPeriod} from '../hooks/useContractPeriod';
import {useRescheduleRequest} from '../hooks/useServiceRequests';

interface RescheduleSheetProps {
  serviceRequest: ServiceRequestSummary;
  isOpen: boolean;
  onClose: () => void;
}

export function RescheduleSheet({
  serviceRequest: {id, slotId, contractId},
  isOpen,
  onClose,
}: RescheduleSheetProps) {
  const {t} = useTranslation();
  const {formatSlot} = useFormatters();
  const showToast = useToast();
  const contractPeriod = useContractPeriod(contractId);
  const reschedule = useRescheduleRequest({
    onSuccess(rescheduled) {
      showToast(
        t('requests.reschedule.success', {slot: formatSlot(rescheduled)}),
      );
      onClose();
    },
  });

  function handleClose() {
    reschedule.reset();
    onClose();
  }

  return (
    <SlotPickerSheet
      title={t('requests.reschedule.title')}
      isOpen={isOpen}
      onClose={handleClose}
      confirmLabel={t('requests.reschedule.confirm')}
      onConfirm={slot =>
        reschedule.mutate({path: {id}, body: {slotId: slot.id}})
      }
      isLoading={reschedule.isPending}
      error={reschedule.error}
      {...contractPeriod}
      excludedSlotId={slotId}
    />
  );
}
