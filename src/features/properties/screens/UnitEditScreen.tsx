import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  ContentSkeleton,
  QueryScreen,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {UnitForm} from '../components/UnitForm';
import {useUnit} from '../hooks/useUnits';

export function UnitEditScreen({route, navigation}: ScreenProps<'UnitEdit'>) {
  const {propertyId, unitId, isForBooking} = route.params;
  const {t} = useTranslation();

  function handleSaved(id: string) {
    if (isForBooking) {
      navigation.popTo(
        'NewRequest',
        {propertyId, addedUnitId: id},
        {merge: true},
      );
    } else {
      navigation.goBack();
    }
  }

  return unitId ? (
    <ExistingUnitForm unitId={unitId} onSaved={handleSaved} />
  ) : (
    <UnitForm
      header={<BackHeader title={t('properties.unit.newTitle')} />}
      propertyId={propertyId}
      onSaved={handleSaved}
    />
  );
}

interface ExistingUnitFormProps {
  unitId: string;
  onSaved: (unitId: string) => void;
}

function ExistingUnitForm({unitId, onSaved}: ExistingUnitFormProps) {
  const {t} = useTranslation();
  const query = useUnit(unitId);
  const header = <BackHeader title={t('properties.unit.editTitle')} />;

  return (
    <QueryScreen
      query={query}
      header={header}
      skeleton={<ContentSkeleton layout="form" />}>
      {unit => (
        <UnitForm
          header={header}
          propertyId={unit.propertyId}
          unit={unit}
          onSaved={onSaved}
        />
      )}
    </QueryScreen>
  );
}
