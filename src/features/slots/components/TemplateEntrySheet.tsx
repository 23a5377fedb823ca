import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '../../../shared/components';
import type {TemplateEntryEditor} from '../hooks/useTemplateEntryEditor';
import {SlotHoursFields} from './SlotHoursFields';

interface TemplateEntrySheetProps {
  editor: TemplateEntryEditor;
}

export function TemplateEntrySheet({editor}: TemplateEntrySheetProps) {
  const {t} = useTranslation();

  return (
    <Sheet
      title={t(`slots.form.${editor.isNewEntry ? 'newTitle' : 'editTitle'}`)}
      isOpen={editor.sheet.isOpen}
      onClose={editor.sheet.close}
      footer={<Button label={t('common.done')} onPress={editor.saveEntry} />}>
      <SlotHoursFields control={editor.control} />
    </Sheet>
  );
}
