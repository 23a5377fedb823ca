import {useTranslation} from 'react-i18next';
import type {ContractRead} from '../../../services/api';
import {
  Button,
  ButtonRow,
  ErrorNotice,
  SubmitButton,
} from '../../../shared/components';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useToast} from '../../../shared/hooks/useToast';
import {useStackNavigation} from '../../../shared/navigation';
import {useRenewContract} from '../hooks/useContracts';

interface ContractActionsProps {
  contract: ContractRead;
}

export function ContractActions({contract}: ContractActionsProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {formatDate} = useFormatters();
  const confirm = useConfirm();
  const showToast = useToast();
  const renewal = useRenewContract();
  const canRenew = contract.renewalId === null;

  function handleRenewed({endDate}: ContractRead) {
    showToast(
      t('contracts.renew.done', {date: formatDate(endDate, 'dayMonthYear')}),
    );
  }

  async function handleRenew() {
    const isConfirmed = await confirm({
      icon: 'refresh',
      title: t('contracts.renew.title'),
      message: t('contracts.renew.message'),
      confirmLabel: t('contracts.renew.confirm'),
    });
    if (isConfirmed) {
      renewal.mutate({path: {id: contract.id}}, {onSuccess: handleRenewed});
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="tinted"
          icon="create-outline"
          label={t('common.edit')}
          onPress={() =>
            navigation.push('ContractEdit', {contractId: contract.id})
          }
        />
        {canRenew && (
          <SubmitButton
            variant="tinted"
            icon="refresh"
            label={t('contracts.renew.action')}
            offlineMessage={null}
            isLoading={renewal.isPending}
            onPress={handleRenew}
          />
        )}
      </ButtonRow>
      {canRenew && <ErrorNotice error={renewal.error} onRetry={handleRenew} />}
    </>
  );
}
