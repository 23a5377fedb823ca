import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../../shared/components';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useCurrentUser} from '../../auth';
import {useRequestDeletion} from '../hooks/useAccountDeletion';

export function RequestDeletionButton() {
  const {t} = useTranslation();
  const {role} = useCurrentUser();
  const confirm = useConfirm();
  const deletion = useRequestDeletion();

  async function handlePress() {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      title: t('account.deletion.title'),
      message: t(
        `account.deletion.${role === 'customer' ? 'customerMessage' : 'staffMessage'}`,
      ),
      confirmLabel: t('account.deletion.confirm'),
      cancelLabel: t('account.deletion.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <SubmitButton
      variant="destructive"
      icon="trash-outline"
      label={t('account.deletion.action')}
      error={deletion.error}
      isLoading={deletion.isPending}
      onPress={handlePress}
    />
  );
}
