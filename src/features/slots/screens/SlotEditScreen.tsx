import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  Card,
  IconTile,
  Note,
  Row,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useFormCompletion} from '../../../shared/hooks/useFormCompletion';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import type {ScreenProps} from '../../../shared/navigation';
import {DeleteSlotButton} from '../components/DeleteSlotButton';
import {SlotHoursFields} from '../components/SlotHoursFields';
import {SlotOccupancy} from '../components/SlotOccupancy';
import {useSlotHoursForm} from '../hooks/useSlotHoursForm';
import {useSaveSlot} from '../hooks/useSlots';
import {buildNewHours} from '../utils/template.utils';

export function SlotEditScreen({route}: ScreenProps<'SlotEdit'>) {
  const {date, slot} = route.params;
  const {t} = useTranslation();
  const {formatDate, formatTimeRange} = useFormatters();
  const save = useSaveSlot(slot?.id);
  const form = useSlotHoursForm(slot ?? buildNewHours(), []);
  const completeForm = useFormCompletion(form.formState.isDirty);

  const handleSave = form.handleSubmit(hours =>
    save.mutate(
      {...hours, date},
      {onSuccess: () => completeForm(t('slots.form.saved'))},
    ),
  );

  return (
    <Screen
      header={
        <BackHeader
          title={t(`slots.form.${slot ? 'editTitle' : 'newTitle'}`)}
        />
      }
      footer={
        <SubmitButton
          label={t('common.save')}
          isLoading={save.isPending}
          error={save.error}
          onPress={handleSave}
        />
      }>
      <Card>
        <Row
          leading={<IconTile icon="calendar-outline" />}
          title={formatDate(date, 'full')}
          subtitle={slot && formatTimeRange(slot.startTime, slot.endTime)}
        />
        {slot && <SlotOccupancy slot={slot} />}
      </Card>
      <SlotHoursFields control={form.control} bookedCount={slot?.booked} />
      <Note
        icon="information-circle-outline"
        text={t('slots.form.singleDayNote')}
      />
      {slot?.booked === 0 && (
        <DeleteSlotButton
          slot={slot}
          onDeleted={() => completeForm(t('slots.form.deleted'))}
        />
      )}
    </Screen>
  );
}
