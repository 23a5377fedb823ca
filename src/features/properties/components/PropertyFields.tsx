import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  FormPhoneField,
  FormTextField,
  SectionHeader,
  Text,
} from '../../../shared/components';
import type {PropertyFormControl} from '../hooks/usePropertyForm';
import {PinField} from './PinField';

interface PropertyFieldsProps {
  control: PropertyFormControl;
}

export function PropertyFields({control}: PropertyFieldsProps) {
  const {t} = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label={t('properties.property.label')}
        placeholder={t('properties.property.labelPlaceholder')}
        returnKeyType="next"
      />
      <FormTextField
        control={control}
        name="addressText"
        label={t('properties.property.address')}
        placeholder={t('properties.property.addressPlaceholder')}
        autoComplete="street-address"
        autoCapitalize="words"
        multiline
        style={styles.twoLines}
      />
      <PinField control={control} />
      <FormTextField
        control={control}
        name="accessNotes"
        label={t('properties.property.accessNotes')}
        placeholder={t('properties.property.accessNotesPlaceholder')}
        isOptional
        multiline
        style={styles.twoLines}
      />
      <SectionHeader
        title={t('properties.property.siteContact')}
        caption={t('common.optional')}
      />
      <Text variant="caption">{t('properties.property.siteContactHint')}</Text>
      <FormTextField
        control={control}
        name="contactName"
        label={t('properties.property.contactName')}
        autoCapitalize="words"
        returnKeyType="next"
      />
      <FormPhoneField
        control={control}
        name="contactPhone"
        label={t('properties.property.contactPhone')}
        returnKeyType="done"
      />
    </>
  );
}

const styles = StyleSheet.create({twoLines: {minHeight: 68}});
