import {useTranslation} from 'react-i18next';
import type {CustomerRead} from '../../../services/api';
import {IconButton} from '../../../shared/components';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useErrorToast} from '../../../shared/hooks/useErrorToast';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {useToast} from '../../../shared/hooks/useToast';
import {useQueueDeletion} from '../hooks/useCustomers';

interface QueueDeletionButtonProps {
  customer: CustomerRead;
}

export function QueueDeletionButton({
  customer: {id, name},
}: QueueDeletionButtonProps) {
  const {t} = useTranslation();
  const {isOffline} = useOfflineStatus();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const {mutate, isPending} = useQueueDeletion();

  async function handlePress() {
    const isConfirmed = await confirm({
      title: t('customers.deletion.title'),
      message: t('customers.deletion.message', {name}),
      confirmLabel: t('customers.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(
        {path: {userId: id}},
        {
          onSuccess: () => showToast(t('customers.deletion.queued')),
          onError: showErrorToast,
        },
      );
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      color="secondaryText"
      label={t('customers.deletion.action')}
      isDisabled={isOffline || isPending}
      onPress={handlePress}
    />
  );
}
