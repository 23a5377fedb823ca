import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {UnitRead} from '../../../services/api';
import {
  Button,
  ListCard,
  Row,
  SelectionRow,
  Sheet,
  UnitTile,
} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {toggleItem} from '../../../shared/utils/array.utils';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useUnitFormatters} from '../hooks/useUnitFormatters';

const MAX_INLINE_COUNT = 5;
const COLLAPSED_COUNT = 3;

interface UnitChecklistProps {
  units: UnitRead[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Rows displayed after the units. */
  children?: ReactNode;
}

/** A long list displays its first units, and opens whole in a sheet. */
export function UnitChecklist({
  units,
  selectedIds,
  onChange,
  children,
}: UnitChecklistProps) {
  const {t} = useTranslation();
  const {formatUnitDetails} = useUnitFormatters();
  const sheet = useDisclosure();
  const isCollapsed = units.length > MAX_INLINE_COUNT;
  const selectedUnits = units.filter(unit => selectedIds.includes(unit.id));
  const isAllSelected = selectedUnits.length === units.length;

  function toggleAllUnits() {
    const unitIds = units.map(unit => unit.id);
    const otherIds = selectedIds.filter(id => !unitIds.includes(id));
    onChange(isAllSelected ? otherIds : [...otherIds, ...unitIds]);
  }

  const rows = units.map(unit => (
    <SelectionRow
      key={unit.id}
      role="checkbox"
      leading={<UnitTile unitType={unit.unitType} />}
      title={unit.roomLabel}
      subtitle={formatUnitDetails(unit)}
      isSelected={selectedIds.includes(unit.id)}
      onPress={() => onChange(toggleItem(selectedIds, unit.id))}
    />
  ));

  if (!isCollapsed) {
    return (
      <ListCard>
        {rows}
        {children}
      </ListCard>
    );
  }
  return (
    <>
      <ListCard>
        {rows.slice(0, COLLAPSED_COUNT)}
        <Row
          icon="list"
          title={t('properties.checklist.showAll', {total: units.length})}
          subtitle={joinDetails(
            t('properties.checklist.selected', {count: selectedUnits.length}),
            selectedUnits.map(unit => unit.roomLabel).join(', '),
          )}
          numberOfLines={2}
          onPress={sheet.open}
        />
        {children}
      </ListCard>
      <Sheet
        title={t('properties.checklist.title')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={<Button label={t('common.done')} onPress={sheet.close} />}>
        <ListCard>
          <SelectionRow
            role="checkbox"
            title={t('properties.checklist.selectAll')}
            isSelected={isAllSelected}
            onPress={toggleAllUnits}
          />
          {rows}
        </ListCard>
      </Sheet>
    </>
  );
}
