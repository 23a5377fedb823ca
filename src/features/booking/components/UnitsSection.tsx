import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Notice, Row, UnitTile} from '../../../shared/components';
import {AddUnitRow, UnitChecklist} from '../../properties';
import type {Booking} from '../hooks/useBooking';

interface UnitsSectionProps {
  booking: Booking;
  propertyId: string;
}

export function UnitsSection({booking, propertyId}: UnitsSectionProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {propertyUnits, unitIds, contract, updateDraft} = booking;

  function handleAddUnit() {
    // Keeps a preselected only unit selected once it has a sibling.
    updateDraft({propertyId, unitIds});
    navigation.navigate('UnitEdit', {propertyId, isForBooking: true});
  }

  return (
    <>
      <UnitChecklist
        units={propertyUnits}
        selectedIds={unitIds}
        onChange={selectedIds =>
          updateDraft({propertyId, unitIds: selectedIds})
        }>
        {propertyUnits.length === 0 && (
          <Row
            leading={<UnitTile unitType="split" />}
            title={t('properties.noUnits')}
            subtitle={t('booking.selection.noUnits')}
          />
        )}
        <AddUnitRow onPress={handleAddUnit} />
      </UnitChecklist>
      {contract && (
        <Notice
          tone="success"
          icon="shield-checkmark-outline"
          title={t('booking.contract.covered', {count: unitIds.length})}
          message={t('booking.contract.coveredMessage')}
          action={{
            label: t('booking.contract.view'),
            onPress: () =>
              navigation.navigate('ContractDetail', {contractId: contract.id}),
          }}
        />
      )}
    </>
  );
}
