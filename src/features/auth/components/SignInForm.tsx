import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  usePlatformServices,
  type IdentityCredential,
} from '../../../services/platform';
import {Button, Notice} from '../../../shared/components';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {useErrorMessage} from '../../../shared/hooks/useErrorMessage';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {spacing, type Tone} from '../../../theme';
import {useSignIn} from '../hooks/useSignIn';
import {useSession} from '../session/SessionProvider';

export function SignInForm() {
  const {t} = useTranslation();
  const {SignInButton} = usePlatformServices().identity;
  const {signOutReason} = useSession();
  const {isOffline} = useOfflineStatus();
  const getErrorMessage = useErrorMessage();
  const signIn = useSignIn();
  const [hasProviderFailed, setHasProviderFailed] = useState(false);

  function getNotice(): {tone: Tone; message: string} | undefined {
    if (isOffline) {
      return {tone: 'warning', message: t('auth.signIn.offline')};
    }
    if (hasProviderFailed) {
      return {tone: 'danger', message: t('auth.signIn.providerFailed')};
    }
    if (signIn.isError) {
      return {tone: 'danger', message: getErrorMessage(signIn.error)};
    }
    return (
      signOutReason && {
        tone: 'info',
        message: t(`auth.signIn.${signOutReason}`),
      }
    );
  }

  function handleCredential(credential: IdentityCredential) {
    setHasProviderFailed(false);
    signIn.mutate(credential);
  }

  const notice = getNotice();
  useAnnouncement(notice?.message);

  return (
    <View style={styles.form}>
      {notice && <Notice {...notice} />}
      {signIn.isPending ? (
        <Button
          variant="inverse"
          label={t('auth.signIn.inProgress')}
          isLoading
          onPress={() => {}}
        />
      ) : (
        <SignInButton
          onCredential={handleCredential}
          onError={() => setHasProviderFailed(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: spacing.md, marginTop: spacing.xxxl},
});
