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
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useToast} from '../../../shared/hooks/useToast';
import type {ScreenProps} from '../../../shared/navigation';
import {DeleteSlotButton} from '../components/DeleteSlotButton';
import {SlotHoursFields} from '../components/SlotHoursFields';
import {useSlotHoursForm} from '../hooks/useSlotHoursForm';
import {useSaveSlot} from '../hooks/useSlots';
import {buildNewHours} from '../utils/template.utils';

export function SlotEditScreen({route, navigation}: ScreenProps<'SlotEdit'>) {
  const {date, slot} = route.params;
  const {t} = useTranslation();
  const {formatDate, formatTimeRange} = useFormatters();
  const showToast = useToast();
  const save = useSaveSlot(slot?.id);
  const form = useSlotHoursForm(slot ?? buildNewHours(), []);
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  function closeWithToast(message: string) {
    disableDiscardGuard();
    showToast(message);
    navigation.goBack();
  }

  const handleSave = form.handleSubmit(hours =>
    save.mutate(
      {...hours, date},
      {onSuccess: () => closeWithToast(t('slots.form.saved'))},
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
      </Card>
      <SlotHoursFields control={form.control} bookedCount={slot?.booked} />
      <Note
        icon="information-circle-outline"
        text={t('slots.form.singleDayNote')}
      />
      {slot?.booked === 0 && (
        <DeleteSlotButton
          slot={slot}
          onDeleted={() => closeWithToast(t('slots.form.deleted'))}
        />
      )}
    </Screen>
  );
}
