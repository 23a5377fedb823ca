import {useNavigation} from '@react-navigation/native';
import type {UnitRead} from '../../../services/api';
import {Card, Note, Row, UnitTile} from '../../../shared/components';
import {useUnitFormatters} from '../hooks/useUnitFormatters';
import {useDeleteUnit} from '../hooks/useUnits';
import {RecordActions} from './RecordActions';
import {ServiceDueBadge} from './ServiceDueBadge';

interface UnitSummaryCardProps {
  unit: UnitRead;
  /** Undefined while the property is loading. */
  propertyLabel: string | undefined;
}

export function UnitSummaryCard({unit, propertyLabel}: UnitSummaryCardProps) {
  const navigation = useNavigation();
  const {formatUnitDetails, formatLastService} = useUnitFormatters();
  const deletion = useDeleteUnit();
  const {id, propertyId, roomLabel, notes} = unit;

  return (
    <Card>
      <Row
        leading={<UnitTile unitType={unit.unitType} />}
        title={formatUnitDetails(unit)}
        subtitle={propertyLabel}
      />
      <Note
        icon="time-outline"
        text={formatLastService(unit)}
        trailing={<ServiceDueBadge unit={unit} />}
      />
      {notes ? <Note icon="document-text-outline" text={notes} /> : null}
      <RecordActions
        kind="unit"
        id={id}
        label={roomLabel}
        deletion={deletion}
        onEdit={() => navigation.navigate('UnitEdit', {propertyId, unitId: id})}
      />
    </Card>
  );
}
