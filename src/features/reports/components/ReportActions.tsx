import {useTranslation} from 'react-i18next';
import {IconButton, ListCard, Row, Sheet} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import type {Period} from '../utils/period.utils';
import {ExportSheet} from './ExportSheet';

const FIGURE_NAMES = [
  'revenue',
  'jobsDone',
  'onTime',
  'firstVisit',
  'rating',
] as const;

interface ReportActionsProps {
  period: Period;
}

export function ReportActions({period}: ReportActionsProps) {
  const {t} = useTranslation();
  const definitionsSheet = useDisclosure();
  const exportSheet = useDisclosure();

  return (
    <>
      <IconButton
        icon="information-circle-outline"
        label={t('reports.definitions.title')}
        onPress={definitionsSheet.open}
      />
      <IconButton
        variant="tinted"
        icon="download-outline"
        label={t('reports.export.title')}
        onPress={exportSheet.open}
      />
      <Sheet
        title={t('reports.definitions.title')}
        isOpen={definitionsSheet.isOpen}
        onClose={definitionsSheet.close}>
        <ListCard>
          {FIGURE_NAMES.map(name => (
            <Row
              key={name}
              title={t(`reports.figures.${name}`)}
              subtitle={t(`reports.definitions.${name}`)}
            />
          ))}
        </ListCard>
      </Sheet>
      <ExportSheet
        period={period}
        isOpen={exportSheet.isOpen}
        onClose={exportSheet.close}
      />
    </>
  );
}
