import {useTranslation} from 'react-i18next';
import type {TemplateEntry} from '../../../services/api';
import {IconButton, Row} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';

interface TemplateEntryRowProps {
  entry: TemplateEntry;
  onEdit: () => void;
  onRemove: () => void;
}

export function TemplateEntryRow({
  entry,
  onEdit,
  onRemove,
}: TemplateEntryRowProps) {
  const {t} = useTranslation();
  const times = useFormatters().formatTimeRange(entry.startTime, entry.endTime);

  return (
    <Row
      icon="time-outline"
      title={times}
      subtitle={t('slots.capacity', {count: entry.capacity})}
      onPress={onEdit}
      accessory={
        <IconButton
          icon="trash-outline"
          color="secondaryText"
          label={t('slots.template.removeEntry', {times})}
          onPress={onRemove}
        />
      }
    />
  );
}
