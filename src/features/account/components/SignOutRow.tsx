import {useTranslation} from 'react-i18next';
import {Row} from '../../../shared/components';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useSignOut} from '../../auth';

export function SignOutRow() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const signOut = useSignOut();

  async function handlePress() {
    const isConfirmed = await confirm({
      icon: 'log-out-outline',
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('auth.signOut'),
    });
    if (isConfirmed) {
      signOut();
    }
  }

  return (
    <Row
      icon="log-out-outline"
      title={t('auth.signOut')}
      hasChevron={false}
      onPress={handlePress}
    />
  );
}
