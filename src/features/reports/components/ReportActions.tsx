import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import type {Period} from '../utils/period.utils';
import {DefinitionsSheet} from './DefinitionsSheet';
import {ExportSheet} from './ExportSheet';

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
        color="onHeader"
        label={t('reports.definitions.title')}
        onPress={definitionsSheet.open}
      />
      <IconButton
        icon="download-outline"
        color="onHeader"
        label={t('reports.export.title')}
        onPress={exportSheet.open}
      />
      <DefinitionsSheet
        isOpen={definitionsSheet.isOpen}
        onClose={definitionsSheet.close}
      />
      <ExportSheet
        period={period}
        isOpen={exportSheet.isOpen}
        onClose={exportSheet.close}
      />
    </>
  );
}
