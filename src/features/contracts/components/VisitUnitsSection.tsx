import {useTranslation} from 'react-i18next';
import {
  IconTile,
  ListCard,
  Note,
  SectionHeader,
  SelectionRow,
} from '../../../shared/components';
import {UnitChecklist} from '../../properties';
import type {VisitSelection} from '../hooks/useVisitSelection';

interface VisitUnitsSectionProps {
  selection: VisitSelection;
}

export function VisitUnitsSection({selection}: VisitUnitsSectionProps) {
  const {t} = useTranslation();
  const {properties, property, unitIds} = selection;

  return (
    <>
      {properties.length > 1 && (
        <>
          <SectionHeader title={t('contracts.schedule.property')} />
          <ListCard>
            {properties.map(({id, label, units}) => (
              <SelectionRow
                key={id}
                role="radio"
                leading={<IconTile icon="home-outline" tone="neutral" />}
                title={label}
                subtitle={t('common.unitCount', {count: units.length})}
                isSelected={id === property?.id}
                onPress={() => selection.selectProperty(id)}
              />
            ))}
          </ListCard>
        </>
      )}
      {property ? (
        <>
          <SectionHeader
            title={t('contracts.unitsAt', {label: property.label})}
          />
          <UnitChecklist
            units={property.units}
            selectedIds={unitIds}
            onChange={selection.selectUnits}
          />
          {unitIds.length === 0 && (
            <Note
              icon="alert-circle-outline"
              color="danger"
              text={t('contracts.unitsRequired')}
            />
          )}
        </>
      ) : (
        <Note
          icon="information-circle-outline"
          text={t('contracts.schedule.propertyRequired')}
        />
      )}
    </>
  );
}
