import {useTranslation} from 'react-i18next';
import {Button} from '../../../shared/components';
import {useSignOut} from '../hooks/useSignOut';

export function SignOutButton() {
  const {t} = useTranslation();
  const signOut = useSignOut();

  return <Button variant="link" label={t('auth.signOut')} onPress={signOut} />;
}
