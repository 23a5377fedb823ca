import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Logo,
  Note,
  Screen,
  SubmitButton,
  TitleHeader,
} from '../../../shared/components';
import {ProfileForm} from '../components/ProfileForm';
import {SignOutButton} from '../components/SignOutButton';
import {useCurrentUser} from '../hooks/useCurrentUser';
import {useProfileForm} from '../hooks/useProfileForm';
import {useUpdateProfile} from '../hooks/useProfileMutations';
import {useSession} from '../session/SessionProvider';

export function ProfileSetupScreen() {
  const {t} = useTranslation();
  const {name, phone} = useCurrentUser();
  const suggestedName = useSession().session?.suggestedName ?? '';
  const form = useProfileForm({name: name || suggestedName, phone});
  const updateProfile = useUpdateProfile();
  const handleSubmit = form.handleSubmit(body => updateProfile.mutate({body}));

  return (
    <Screen
      header={
        <TitleHeader
          variant="brand"
          title={t('auth.profileSetup.title')}
          accessory={<Logo />}
        />
      }
      footer={
        <SubmitButton
          label={t('common.continue')}
          error={updateProfile.error}
          isLoading={updateProfile.isPending}
          onPress={handleSubmit}
        />
      }>
      <ProfileForm
        control={form.control}
        caption={t('auth.profileSetup.message')}
        onSubmit={handleSubmit}
      />
      <Note
        icon="lock-closed-outline"
        text={t('auth.profileSetup.privacyNote')}
      />
      <View style={styles.signOut}>
        <SignOutButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signOut: {marginTop: 'auto'},
});
