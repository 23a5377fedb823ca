import {useNavigation} from '@react-navigation/native';
import type {UnitRead} from '../../../services/api';
import {Card, Note} from '../../../shared/components';
import {useUnitFormatters} from '../hooks/useUnitFormatters';
import {useDeleteUnit} from '../hooks/useUnits';
import {RecordActions} from './RecordActions';
import {ServiceDueBadge} from './ServiceDueBadge';
import {UnitRow} from './UnitRow';

interface UnitSummaryCardProps {
  unit: UnitRead;
}

export function UnitSummaryCard({unit}: UnitSummaryCardProps) {
  const navigation = useNavigation();
  const {formatLastService} = useUnitFormatters();
  const deletion = useDeleteUnit();
  const {id, propertyId, roomLabel, notes} = unit;

  return (
    <Card>
      <UnitRow unit={unit} />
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
