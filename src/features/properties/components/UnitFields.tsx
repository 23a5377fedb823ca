import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {UnitType} from '../../../services/api';
import {
  Field,
  FormTextField,
  Grid,
  SelectableCard,
  Text,
  UnitTile,
} from '../../../shared/components';
import {spacing} from '../../../theme';
import type {UnitFormControl} from '../hooks/useUnitForm';
import {useUnitFormatters} from '../hooks/useUnitFormatters';

const UNIT_TYPES: UnitType[] = [
  'split',
  'window',
  'cassette',
  'ducted',
  'central',
  'other',
];

interface UnitFieldsProps {
  control: UnitFormControl;
}

export function UnitFields({control}: UnitFieldsProps) {
  const {t} = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="roomLabel"
        label={t('properties.unit.roomLabel')}
        placeholder={t('properties.unit.roomLabelPlaceholder')}
        returnKeyType="next"
      />
      <FormTextField
        control={control}
        name="brand"
        label={t('properties.unit.brand')}
        placeholder={t('properties.unit.brandPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <UnitTypeField control={control} />
      <FormTextField
        control={control}
        name="capacityTons"
        label={t('properties.unit.capacity')}
        hint={t('properties.unit.capacityHint')}
        suffix={t('properties.unit.capacitySuffix')}
        isOptional
        inputMode="decimal"
        returnKeyType="next"
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('properties.unit.notes')}
        placeholder={t('properties.unit.notesPlaceholder')}
        isOptional
        multiline
      />
    </>
  );
}

function UnitTypeField({control}: UnitFieldsProps) {
  const {t} = useTranslation();
  const {formatUnitType} = useUnitFormatters();
  const {field} = useController({control, name: 'unitType'});

  return (
    <Field label={t('properties.unit.type')}>
      <Grid columnCount={3}>
        {UNIT_TYPES.map(unitType => (
          <SelectableCard
            key={unitType}
            variant="outlined"
            isSelected={unitType === field.value}
            onPress={() => field.onChange(unitType)}
            style={styles.typeCard}>
            <UnitTile unitType={unitType} />
            <Text variant="captionStrong" align="center">
              {formatUnitType(unitType)}
            </Text>
          </SelectableCard>
        ))}
      </Grid>
    </Field>
  );
}

const styles = StyleSheet.create({
  typeCard: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
