import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  FormMoneyField,
  FormTextField,
  NumberStepper,
  SectionHeader,
} from '../../../shared/components';
import {MAX_QUANTITY, type ChargeFormControl} from '../hooks/useChargeForm';

interface ChargeLineCardProps {
  control: ChargeFormControl;
  index: number;
  /** Omitted for the only line. */
  onRemove?: () => void;
}

export function ChargeLineCard({
  control,
  index,
  onRemove,
}: ChargeLineCardProps) {
  const {t} = useTranslation();
  const {field: quantity} = useController({
    control,
    name: `lines.${index}.quantity`,
  });
  const number = index + 1;

  return (
    <Card>
      {onRemove && (
        <SectionHeader
          title={t('extraCharges.propose.item', {number})}
          action={{
            label: t('common.remove'),
            accessibilityLabel: t('extraCharges.propose.removeItem', {number}),
            color: 'danger',
            onPress: onRemove,
          }}
        />
      )}
      <FormTextField
        control={control}
        name={`lines.${index}.label`}
        label={t('extraCharges.propose.label')}
        placeholder={t('extraCharges.propose.labelPlaceholder')}
        returnKeyType="next"
      />
      <FormMoneyField
        control={control}
        name={`lines.${index}.unitPrice`}
        label={t('extraCharges.propose.unitPrice')}
      />
      <NumberStepper
        label={t('extraCharges.propose.quantity')}
        value={quantity.value}
        min={1}
        max={MAX_QUANTITY}
        onChange={quantity.onChange}
      />
    </Card>
  );
}
