import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '../../../shared/components';
import {useSlotHoursForm} from '../hooks/useSlotHoursForm';
import {buildNewHours, type SlotHours} from '../utils/template.utils';
import {SlotHoursFields} from './SlotHoursFields';

interface TemplateEntryFormProps {
  /** Undefined for a new entry. */
  entry: SlotHours | undefined;
  otherEntries: SlotHours[];
  onSubmit: (hours: SlotHours) => void;
}

interface TemplateEntrySheetProps extends TemplateEntryFormProps {
  isOpen: boolean;
  onClose: () => void;
}

export function TemplateEntrySheet({
  isOpen,
  onClose,
  ...formProps
}: TemplateEntrySheetProps) {
  const {t} = useTranslation();

  return (
    <Sheet
      title={t(`slots.form.${formProps.entry ? 'editTitle' : 'newTitle'}`)}
      isOpen={isOpen}
      onClose={onClose}>
      {/* The key resets the form each time the sheet opens. */}
      <TemplateEntryForm key={String(isOpen)} {...formProps} />
    </Sheet>
  );
}

function TemplateEntryForm({
  entry,
  otherEntries,
  onSubmit,
}: TemplateEntryFormProps) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useSlotHoursForm(
    entry ?? buildNewHours(otherEntries.at(-1)),
    otherEntries,
  );

  return (
    <>
      <SlotHoursFields control={control} />
      <Button label={t('common.done')} onPress={handleSubmit(onSubmit)} />
    </>
  );
}
