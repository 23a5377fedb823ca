import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  Note,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {useToast} from '../../../shared/hooks/useToast';
import type {ScreenProps} from '../../../shared/navigation';
import {
  ProfileForm,
  useCurrentUser,
  useProfileForm,
  useUpdateProfile,
} from '../../auth';

export function ProfileEditScreen({navigation}: ScreenProps<'ProfileEdit'>) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const showToast = useToast();
  const update = useUpdateProfile();
  const {control, handleSubmit, formState} = useProfileForm(user);
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  function handleSaved() {
    disableDiscardGuard();
    showToast(t('account.profileSaved'));
    navigation.goBack();
  }

  const handleSave = handleSubmit(body =>
    update.mutate({body}, {onSuccess: handleSaved}),
  );

  return (
    <Screen
      header={<BackHeader title={t('account.editProfile')} />}
      footer={
        <SubmitButton
          label={t('common.save')}
          error={update.error}
          isLoading={update.isPending}
          onPress={handleSave}
        />
      }>
      <ProfileForm control={control} onSubmit={handleSave} />
      {user.role === 'customer' && (
        <Note
          icon="lock-closed-outline"
          text={t('auth.profileSetup.privacyNote')}
        />
      )}
      {user.email && (
        <Note
          icon="mail-outline"
          text={t('account.emailNote', {email: user.email})}
        />
      )}
    </Screen>
  );
}
