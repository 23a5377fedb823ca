import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  Note,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useFormCompletion} from '../../../shared/hooks/useFormCompletion';
import {
  ProfileForm,
  useCurrentUser,
  useProfileForm,
  useUpdateProfile,
} from '../../auth';

export function ProfileEditScreen() {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const update = useUpdateProfile();
  const {control, handleSubmit, formState} = useProfileForm(user);
  const completeForm = useFormCompletion(formState.isDirty);

  const handleSave = handleSubmit(body =>
    update.mutate(
      {body},
      {onSuccess: () => completeForm(t('account.profileSaved'))},
    ),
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
      <ProfileForm
        control={control}
        caption={user.email}
        onSubmit={handleSave}
      />
      {user.role === 'customer' && (
        <Note
          icon="lock-closed-outline"
          text={t('auth.profileSetup.privacyNote')}
        />
      )}
      {user.email && <Note icon="mail-outline" text={t('account.emailNote')} />}
    </Screen>
  );
}
