import {useTranslation} from 'react-i18next';
import {ButtonRow, ErrorNotice, SubmitButton} from '../../../shared/components';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useToast} from '../../../shared/hooks/useToast';
import {
  useDequeueDeletion,
  useProcessDeletion,
} from '../hooks/useAccountDeletion';

interface DeletionRequestActionsProps {
  userId: string;
  name: string;
  consequences: string[];
  isBlocked: boolean;
}

export function DeletionRequestActions({
  userId,
  name,
  consequences,
  isBlocked,
}: DeletionRequestActionsProps) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const erasure = useProcessDeletion({
    onSuccess: () => showToast(t('account.erase.done')),
  });
  const withdrawal = useDequeueDeletion({
    onSuccess: () => showToast(t('auth.deletionPending.withdrawn')),
  });

  async function handleErase() {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      title: t('account.erase.title', {name}),
      message: [t('account.erase.message'), ...consequences].join(' '),
      confirmLabel: t('account.erase.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      erasure.mutate({path: {userId}});
    }
  }

  async function handleWithdraw() {
    const isConfirmed = await confirm({
      title: t('account.withdraw.title'),
      message: t('account.withdraw.message', {name}),
      confirmLabel: t('account.withdraw.confirm'),
    });
    if (isConfirmed) {
      withdrawal.mutate({path: {userId}});
    }
  }

  return (
    <>
      <ErrorNotice error={erasure.error ?? withdrawal.error} />
      <ButtonRow>
        <SubmitButton
          variant="tinted"
          label={t('account.withdraw.action')}
          accessibilityLabel={`${t('account.withdraw.action')}: ${name}`}
          offlineMessage={null}
          isLoading={withdrawal.isPending}
          onPress={handleWithdraw}
        />
        <SubmitButton
          variant="destructive"
          label={t('account.erase.action')}
          accessibilityLabel={`${t('account.erase.action')}: ${name}`}
          offlineMessage={null}
          isDisabled={isBlocked}
          isLoading={erasure.isPending}
          onPress={handleErase}
        />
      </ButtonRow>
    </>
  );
}
