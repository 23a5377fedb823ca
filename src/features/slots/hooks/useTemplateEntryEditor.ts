import {useState} from 'react';
import type {TemplateEntry} from '../../../services/api';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {buildNewHours, getWeekdayEntries} from '../utils/template.utils';
import {useSlotHoursForm} from './useSlotHoursForm';

export type TemplateEntryEditor = ReturnType<typeof useTemplateEntryEditor>;

/** Adds or edits one entry of `weekday`. `entries` are those of the whole week. */
export function useTemplateEntryEditor(
  weekday: number,
  entries: TemplateEntry[],
  onChange: (entries: TemplateEntry[]) => void,
) {
  const sheet = useDisclosure();
  const [editedEntry, setEditedEntry] = useState<TemplateEntry>();
  const otherEntries = entries.filter(entry => entry !== editedEntry);
  const {control, handleSubmit, reset} = useSlotHoursForm(
    buildNewHours(),
    getWeekdayEntries(otherEntries, weekday),
  );

  function editEntry(entry?: TemplateEntry) {
    setEditedEntry(entry);
    reset(entry ?? buildNewHours(getWeekdayEntries(entries, weekday).at(-1)));
    sheet.open();
  }

  const saveEntry = handleSubmit(hours => {
    const newEntry = {...hours, weekday};
    onChange([...otherEntries, newEntry]);
    // A second press while the sheet closes then replaces this entry.
    setEditedEntry(newEntry);
    sheet.close();
  });

  return {sheet, control, isNewEntry: !editedEntry, editEntry, saveEntry};
}
