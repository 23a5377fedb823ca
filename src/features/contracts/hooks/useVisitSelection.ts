import {useState} from 'react';
import type {ContractDetail} from '../../../services/api';

/** Selects one property of `contract`, which is preselected when it is the only one, and its covered units. */
export function useVisitSelection(contract: ContractDetail) {
  const [chosenPropertyId, setChosenPropertyId] = useState<string>();
  const [excludedUnitIds, setExcludedUnitIds] = useState<string[]>([]);
  const propertyIds = [...new Set(contract.units.map(unit => unit.propertyId))];
  const properties = propertyIds.map(id => {
    const units = contract.units.filter(unit => unit.propertyId === id);
    return {id, label: units[0].propertyLabel, units};
  });
  const property =
    properties.length === 1
      ? properties[0]
      : properties.find(({id}) => id === chosenPropertyId);
  const coveredUnitIds = property?.units.map(unit => unit.id) ?? [];

  return {
    properties,
    property,
    selectProperty: setChosenPropertyId,
    unitIds: coveredUnitIds.filter(id => !excludedUnitIds.includes(id)),
    selectUnits: (unitIds: string[]) =>
      setExcludedUnitIds(coveredUnitIds.filter(id => !unitIds.includes(id))),
  };
}

export type VisitSelection = ReturnType<typeof useVisitSelection>;
