import type {ReactNode} from 'react';
import type {UnitRead} from '../../../services/api';
import {Row, UnitTile} from '../../../shared/components';
import {useUnitFormatters} from '../hooks/useUnitFormatters';

interface UnitRowProps {
  unit: UnitRead;
  /** Defaults to the brand, type and capacity. */
  subtitle?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function UnitRow({unit, subtitle, ...rowProps}: UnitRowProps) {
  const {formatUnitDetails} = useUnitFormatters();

  return (
    <Row
      {...rowProps}
      leading={<UnitTile unitType={unit.unitType} />}
      title={unit.roomLabel}
      subtitle={subtitle ?? formatUnitDetails(unit)}
    />
  );
}
