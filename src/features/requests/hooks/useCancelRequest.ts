import {useTranslation} from 'react-i18next';
import {isClientError, type ServiceRequestDetail} from '../../../services/api';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useErrorToast} from '../../../shared/hooks/useErrorToast';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useToast} from '../../../shared/hooks/useToast';
import {calculatePaidAmount} from '../../payments';
import {useChangeStatus} from './useServiceRequests';

export function useCancelRequest(serviceRequest: ServiceRequestDetail) {
  const {t} = useTranslation();
  const {formatMoney, formatSlot} = useFormatters();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const {mutate, isPending, error} = useChangeStatus({
    onSuccess: () => showToast(t('requests.cancel.success')),
  });

  // A refusal follows a status change, which removes the button and its ErrorNotice.
  function handleError(failure: unknown) {
    if (isClientError(failure)) {
      showErrorToast(failure);
    }
  }

  async function confirmCancellation() {
    const paidAmount = calculatePaidAmount(serviceRequest);
    const isConfirmed = await confirm({
      title: t('requests.cancel.title'),
      message: t(
        paidAmount > 0
          ? 'requests.cancel.withRefund'
          : 'requests.cancel.withoutRefund',
        {
          slot: formatSlot(serviceRequest),
          amount: formatMoney(paidAmount),
        },
      ),
      confirmLabel: t('requests.cancel.action'),
      cancelLabel: t('requests.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(
        {path: {id: serviceRequest.id}, body: {status: 'cancelled'}},
        {onError: handleError},
      );
    }
  }

  return {confirmCancellation, isPending, error};
}
