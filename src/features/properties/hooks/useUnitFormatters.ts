import {useTranslation} from 'react-i18next';
import type {UnitRead, UnitType} from '../../../services/api';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';

export function useUnitFormatters() {
  const {t} = useTranslation();
  const {formatDate, formatNumber} = useFormatters();

  function formatUnitType(unitType: UnitType): string {
    return t(`properties.unitTypes.${unitType}`);
  }

  function formatCapacity(capacityTons: number | null): string | null {
    return capacityTons === null
      ? null
      : t('properties.unit.capacityValue', {tons: formatNumber(capacityTons)});
  }

  function formatUnitDetails({
    brand,
    unitType,
    capacityTons,
  }: UnitRead): string {
    return joinDetails(
      brand,
      formatUnitType(unitType),
      formatCapacity(capacityTons),
    );
  }

  function formatLastService({lastServicedDate}: UnitRead): string {
    return lastServicedDate
      ? t('properties.unit.lastServiced', {date: formatDate(lastServicedDate)})
      : t('properties.unit.neverServiced');
  }

  return {formatUnitType, formatCapacity, formatUnitDetails, formatLastService};
}
