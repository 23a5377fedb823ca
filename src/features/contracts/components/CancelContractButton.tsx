import {useTranslation} from 'react-i18next';
import type {ContractRead} from '../../../services/api';
import {SubmitButton} from '../../../shared/components';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useToast} from '../../../shared/hooks/useToast';
import {useCancelContract} from '../hooks/useContracts';

interface CancelContractButtonProps {
  contract: ContractRead;
}

export function CancelContractButton({contract}: CancelContractButtonProps) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const cancellation = useCancelContract({
    onSuccess: () => showToast(t('contracts.cancel.done')),
  });

  async function handlePress() {
    const isConfirmed = await confirm({
      title: t('contracts.cancel.title'),
      message: t('contracts.cancel.message', {name: contract.customerName}),
      confirmLabel: t('contracts.cancel.action'),
      cancelLabel: t('contracts.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancellation.mutate({path: {id: contract.id}});
    }
  }

  return (
    <SubmitButton
      variant="destructive"
      label={t('contracts.cancel.action')}
      offlineMessage={null}
      error={cancellation.error}
      isLoading={cancellation.isPending}
      onPress={handlePress}
    />
  );
}
