import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  FormPhoneField,
  FormTextField,
  Text,
} from '../../../shared/components';
import {spacing} from '../../../theme';
import type {ProfileValues} from '../hooks/useProfileForm';

interface ProfileFormProps {
  control: Control<ProfileValues>;
  /** Displayed below the avatar. */
  caption: string | null;
  onSubmit: () => void;
}

export function ProfileForm({control, caption, onSubmit}: ProfileFormProps) {
  const {t} = useTranslation();
  const name = useWatch({control, name: 'name'});

  return (
    <>
      <View style={styles.summary}>
        <Avatar name={name.trim()} size="large" />
        {caption ? (
          <Text color="secondaryText" align="center" style={styles.caption}>
            {caption}
          </Text>
        ) : null}
      </View>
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
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm},
  caption: {alignSelf: 'stretch'},
});
