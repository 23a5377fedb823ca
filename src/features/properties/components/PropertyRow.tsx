import {useTranslation} from 'react-i18next';
import type {PropertyRead, UnitRead} from '../../../services/api';
import {IconTile, Row} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {joinDetails} from '../../../shared/utils/text.utils';
import {isDueForService} from '../utils/unit.utils';

interface PropertyRowProps {
  property: PropertyRead;
  /** The owner's units. When some at this property are due for a service, the row says so. */
  units?: UnitRead[];
  onPress: () => void;
}

export function PropertyRow({property, units = [], onPress}: PropertyRowProps) {
  const {t} = useTranslation();
  const {currentDate} = useFirmConfig();
  const {id, label, addressText, unitCount} = property;
  const dueCount = units.filter(
    unit => unit.propertyId === id && isDueForService(unit, currentDate),
  ).length;
  const summary = joinDetails(
    unitCount > 0
      ? t('common.unitCount', {count: unitCount})
      : t('properties.noUnits'),
    addressText.replace(/\s+/g, ' '),
  );

  return (
    <Row
      leading={<IconTile icon="home-outline" tone="neutral" />}
      title={label}
      subtitle={
        dueCount > 0 ? t('properties.dueUnits', {count: dueCount}) : summary
      }
      numberOfLines={2}
      onPress={onPress}
    />
  );
}
