import type {ReactNode} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ServiceTypeRead} from '../../../services/api';
import {
  Card,
  FormMoneyField,
  FormTextField,
  Note,
  Screen,
  SelectionRow,
  SubmitButton,
} from '../../../shared/components';
import {useFormCompletion} from '../../../shared/hooks/useFormCompletion';
import {useServiceTypeForm} from '../hooks/useServiceTypeForm';
import {useSaveServiceType} from '../hooks/useServiceTypes';
import {DrawingPicker} from './DrawingPicker';

interface ServiceTypeFormProps {
  header: ReactNode;
  serviceType?: ServiceTypeRead;
}

export function ServiceTypeForm({header, serviceType}: ServiceTypeFormProps) {
  const {t} = useTranslation();
  const save = useSaveServiceType(serviceType?.id);
  const {control, handleSubmit, formState} = useServiceTypeForm(serviceType);
  const completeForm = useFormCompletion(formState.isDirty);

  return (
    <Screen
      header={header}
      footer={
        <SubmitButton
          label={t('common.save')}
          isLoading={save.isPending}
          error={save.error}
          onPress={handleSubmit(body =>
            save.mutate(body, {
              onSuccess: () => completeForm(t('serviceTypes.form.saved')),
            }),
          )}
        />
      }>
      <FormTextField
        control={control}
        name="name"
        label={t('serviceTypes.form.name')}
        placeholder={t('serviceTypes.form.namePlaceholder')}
        returnKeyType="next"
      />
      <FormMoneyField
        control={control}
        name="basePrice"
        label={t('serviceTypes.form.basePrice')}
        hint={t('serviceTypes.form.basePriceHint')}
        returnKeyType="next"
      />
      <FormMoneyField
        control={control}
        name="visitCharge"
        label={t('serviceTypes.form.visitCharge')}
        hint={t('serviceTypes.form.visitChargeHint')}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="illustration"
        render={({field}) => (
          <DrawingPicker value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="active"
        render={({field}) => (
          <Card>
            <SelectionRow
              role="switch"
              title={t('serviceTypes.form.active')}
              subtitle={t('serviceTypes.form.activeHint')}
              isSelected={field.value}
              onPress={() => field.onChange(!field.value)}
            />
          </Card>
        )}
      />
      {serviceType && (
        <Note icon="pricetag-outline" text={t('serviceTypes.form.priceNote')} />
      )}
    </Screen>
  );
}
