import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {CoveredUnit} from '../../../services/api';
import {ListCard, SectionHeader} from '../../../shared/components';
import {joinDetails} from '../../../shared/utils/text.utils';
import {UnitRow, useUnitFormatters} from '../../properties';

interface CoveredUnitsSectionProps {
  units: CoveredUnit[];
}

export function CoveredUnitsSection({units}: CoveredUnitsSectionProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatCapacity} = useUnitFormatters();

  return (
    <>
      <SectionHeader title={t('contracts.detail.coveredUnits')} />
      <ListCard>
        {units.map(unit => (
          <UnitRow
            key={unit.id}
            unit={unit}
            subtitle={joinDetails(
              unit.propertyLabel,
              unit.brand,
              formatCapacity(unit.capacityTons),
            )}
            onPress={() => navigation.navigate('UnitDetail', {unitId: unit.id})}
          />
        ))}
      </ListCard>
    </>
  );
}
