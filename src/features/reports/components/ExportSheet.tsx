import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExportKind} from '../../../services/api';
import {
  IconTile,
  ListCard,
  Note,
  SelectionRow,
  Sheet,
  SubmitButton,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useOpenExport} from '../hooks/useReports';
import type {Period} from '../utils/period.utils';

const EXPORTS = [
  {kind: 'jobs', icon: 'briefcase-outline'},
  {kind: 'payments', icon: 'card-outline'},
] as const;

interface ExportSheetProps {
  period: Period;
  isOpen: boolean;
  onClose: () => void;
}

export function ExportSheet({period, isOpen, onClose}: ExportSheetProps) {
  const {t} = useTranslation();
  const {formatDateRange} = useFormatters();
  const [selectedKind, setSelectedKind] = useState<ExportKind>('jobs');
  const openExport = useOpenExport();

  return (
    <Sheet
      title={t('reports.export.title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <SubmitButton
          icon="download-outline"
          label={t('reports.export.download')}
          error={openExport.error}
          isLoading={openExport.isPending}
          onPress={() =>
            openExport.mutate(
              {body: {...period, kind: selectedKind}},
              {onSuccess: onClose},
            )
          }
        />
      }>
      <ListCard>
        {EXPORTS.map(({kind, icon}) => (
          <SelectionRow
            key={kind}
            role="radio"
            leading={<IconTile icon={icon} />}
            title={t(`reports.export.${kind}.name`)}
            subtitle={t(`reports.export.${kind}.description`)}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </ListCard>
      <Note
        icon="calendar-outline"
        text={formatDateRange(period.fromDate, period.toDate)}
      />
    </Sheet>
  );
}
