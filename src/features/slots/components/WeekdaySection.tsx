import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TemplateEntry} from '../../../services/api';
import {ListCard, Row, SectionHeader} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useWeekdayName} from '../hooks/useWeekdayName';
import {
  copyWeekday,
  getWeekdayEntries,
  type SlotHours,
} from '../utils/template.utils';
import {CopyWeekdaySheet} from './CopyWeekdaySheet';
import {TemplateEntryRow} from './TemplateEntryRow';
import {TemplateEntrySheet} from './TemplateEntrySheet';

interface WeekdaySectionProps {
  weekday: number;
  /** The entries of the whole week. */
  entries: TemplateEntry[];
  onChange: (entries: TemplateEntry[]) => void;
}

export function WeekdaySection({
  weekday,
  entries,
  onChange,
}: WeekdaySectionProps) {
  const {t} = useTranslation();
  const getWeekdayName = useWeekdayName();
  const entrySheet = useDisclosure();
  const copySheet = useDisclosure();
  const [editedEntry, setEditedEntry] = useState<TemplateEntry>();
  const dayEntries = getWeekdayEntries(entries, weekday);
  const isClosed = dayEntries.length === 0;

  function openEntrySheet(entry?: TemplateEntry) {
    setEditedEntry(entry);
    entrySheet.open();
  }

  function handleEntrySubmit(hours: SlotHours) {
    const newEntry = {...hours, weekday};
    onChange([...entries.filter(entry => entry !== editedEntry), newEntry]);
    setEditedEntry(newEntry);
    entrySheet.close();
  }

  return (
    <>
      <SectionHeader
        title={getWeekdayName(weekday)}
        action={
          isClosed
            ? undefined
            : {label: t('slots.template.copy'), onPress: copySheet.open}
        }
      />
      <ListCard>
        {isClosed && (
          <Row
            icon="moon-outline"
            titleColor="secondaryText"
            title={t('slots.template.closed')}
            subtitle={t('slots.template.closedMessage')}
          />
        )}
        {dayEntries.map(entry => (
          <TemplateEntryRow
            key={`${entry.startTime}-${entry.endTime}`}
            entry={entry}
            onEdit={() => openEntrySheet(entry)}
            onRemove={() => onChange(entries.filter(other => other !== entry))}
          />
        ))}
        <Row
          icon="add"
          titleColor="primary"
          hasChevron={false}
          title={t('slots.addSlot')}
          onPress={openEntrySheet}
        />
      </ListCard>
      <TemplateEntrySheet
        isOpen={entrySheet.isOpen}
        onClose={entrySheet.close}
        entry={editedEntry}
        otherEntries={dayEntries.filter(entry => entry !== editedEntry)}
        onSubmit={handleEntrySubmit}
      />
      <CopyWeekdaySheet
        isOpen={copySheet.isOpen}
        onClose={copySheet.close}
        sourceWeekday={weekday}
        onCopy={targets => onChange(copyWeekday(entries, weekday, targets))}
      />
    </>
  );
}
