import {useTranslation} from 'react-i18next';
import type {TemplateEntry} from '../../../services/api';
import {ListCard, Row, SectionHeader} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useTemplateEntryEditor} from '../hooks/useTemplateEntryEditor';
import {useWeekdayName} from '../hooks/useWeekdayName';
import {copyWeekday, getWeekdayEntries} from '../utils/template.utils';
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
  const editor = useTemplateEntryEditor(weekday, entries, onChange);
  const copySheet = useDisclosure();
  const dayEntries = getWeekdayEntries(entries, weekday);
  const isClosed = dayEntries.length === 0;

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
            onEdit={() => editor.editEntry(entry)}
            onRemove={() => onChange(entries.filter(other => other !== entry))}
          />
        ))}
        <Row
          icon="add"
          titleColor="primary"
          hasChevron={false}
          title={t('slots.addSlot')}
          onPress={editor.editEntry}
        />
      </ListCard>
      <TemplateEntrySheet editor={editor} />
      <CopyWeekdaySheet
        isOpen={copySheet.isOpen}
        onClose={copySheet.close}
        sourceWeekday={weekday}
        onCopy={targets => onChange(copyWeekday(entries, weekday, targets))}
      />
    </>
  );
}
