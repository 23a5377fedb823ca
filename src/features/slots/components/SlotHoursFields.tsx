import {Controller, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  FormTimeField,
  Grid,
  Notice,
  NumberStepper,
} from '../../../shared/components';
import type {SlotHours} from '../utils/template.utils';

const MAX_CAPACITY = 999;

interface SlotHoursFieldsProps {
  control: Control<SlotHours>;
  bookedCount?: number;
}

export function SlotHoursFields({
  control,
  bookedCount = 0,
}: SlotHoursFieldsProps) {
  const {t} = useTranslation();

  return (
    <>
      {bookedCount > 0 ? (
        <Notice message={t('slots.form.hasBookings', {count: bookedCount})} />
      ) : (
        <Grid columnCount={2}>
          <FormTimeField
            control={control}
            name="startTime"
            label={t('slots.form.startTime')}
          />
          <FormTimeField
            control={control}
            name="endTime"
            label={t('slots.form.endTime')}
          />
        </Grid>
      )}
      <Controller
        control={control}
        name="capacity"
        render={({field}) => (
          <Card>
            <NumberStepper
              label={t('slots.form.capacity')}
              hint={t('slots.form.capacityHint')}
              value={field.value}
              min={bookedCount}
              max={MAX_CAPACITY}
              onChange={field.onChange}
            />
          </Card>
        )}
      />
    </>
  );
}
