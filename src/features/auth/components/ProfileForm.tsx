import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormPhoneField, FormTextField} from '../../../shared/components';
import type {ProfileValues} from '../hooks/useProfileForm';

interface ProfileFormProps {
  control: Control<ProfileValues>;
  onSubmit: () => void;
}

export function ProfileForm({control, onSubmit}: ProfileFormProps) {
  const {t} = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('auth.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
      />
      <FormPhoneField
        control={control}
        name="phone"
        label={t('auth.profile.phone')}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
