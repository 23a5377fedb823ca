import {useTranslation} from 'react-i18next';
import {IconTile, ListCard, Row, Sheet} from '../../../shared/components';
import {FIGURE_STYLES, type FigureName} from '../figures';

const FIGURE_NAMES = Object.keys(FIGURE_STYLES) as FigureName[];

interface DefinitionsSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DefinitionsSheet(sheetProps: DefinitionsSheetProps) {
  const {t} = useTranslation();

  return (
    <Sheet {...sheetProps} title={t('reports.definitions.title')}>
      <ListCard>
        {FIGURE_NAMES.map(name => (
          <Row
            key={name}
            leading={<IconTile {...FIGURE_STYLES[name]} />}
            title={t(`reports.figures.${name}`)}
            subtitle={t(`reports.definitions.${name}`)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
