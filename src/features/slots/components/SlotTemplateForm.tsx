import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SlotTemplate, TemplateEntry} from '../../../services/api';
import {
  Button,
  EmptyState,
  Note,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useFormCompletion} from '../../../shared/hooks/useFormCompletion';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useSaveSlotTemplate} from '../hooks/useSlots';
import {buildTypicalEntries, WEEKDAYS} from '../utils/template.utils';
import {WeekdayPicker} from './WeekdayPicker';
import {WeekdaySection} from './WeekdaySection';

interface SlotTemplateFormProps {
  header: ReactNode;
  template: SlotTemplate;
}

export function SlotTemplateForm({header, template}: SlotTemplateFormProps) {
  const {t} = useTranslation();
  const {bookingWindowDays} = useFirmConfig();
  const save = useSaveSlotTemplate();
  const [weekday, setWeekday] = useState(WEEKDAYS[0]);
  const [editedEntries, setEditedEntries] = useState<TemplateEntry[]>();
  const isDirty = editedEntries !== undefined;
  const completeForm = useFormCompletion(isDirty);
  const entries = editedEntries ?? template.entries;

  if (entries.length === 0 && !isDirty) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="calendar"
          title={t('slots.template.emptyTitle')}
          message={t('slots.template.emptyMessage')}
          action={{
            label: t('slots.template.useTypical'),
            onPress: () => setEditedEntries(buildTypicalEntries()),
          }}>
          <Button
            variant="link"
            label={t('slots.template.useBlank')}
            onPress={() => setEditedEntries([])}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <SubmitButton
          label={t('common.save')}
          isLoading={save.isPending}
          error={save.error}
          onPress={() =>
            save.mutate(
              {body: {entries}},
              {onSuccess: () => completeForm(t('slots.template.saved'))},
            )
          }
        />
      }>
      <WeekdayPicker entries={entries} value={weekday} onChange={setWeekday} />
      <WeekdaySection
        weekday={weekday}
        entries={entries}
        onChange={setEditedEntries}
      />
      <Note
        icon="information-circle-outline"
        text={t('slots.template.saveNote', {dayCount: bookingWindowDays})}
      />
    </Screen>
  );
}
