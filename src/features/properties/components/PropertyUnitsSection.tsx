import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {UnitRead} from '../../../services/api';
import {
  Card,
  EmptyState,
  ListCard,
  QueryView,
  SectionHeader,
} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {isDueForService} from '../utils/unit.utils';
import {AddUnitRow} from './AddUnitRow';
import {ServiceDueBadge} from './ServiceDueBadge';
import {UnitRow} from './UnitRow';

interface PropertyUnitsSectionProps {
  query: UseQueryResult<UnitRead[]>;
  onAddUnit: () => void;
}

export function PropertyUnitsSection({
  query,
  onAddUnit,
}: PropertyUnitsSectionProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentDate} = useFirmConfig();

  function renderUnits(units: UnitRead[]) {
    if (units.length === 0) {
      return (
        <Card>
          <EmptyState
            isCompact
            illustration="units"
            title={t('properties.noUnits')}
            message={t('properties.detail.noUnitsMessage')}
          />
        </Card>
      );
    }
    return (
      <ListCard>
        {units.map(unit => (
          <UnitRow
            key={unit.id}
            unit={unit}
            trailing={<ServiceDueBadge unit={unit} />}
            hasChevron={!isDueForService(unit, currentDate)}
            onPress={() => navigation.navigate('UnitDetail', {unitId: unit.id})}
          />
        ))}
        <AddUnitRow onPress={onAddUnit} />
      </ListCard>
    );
  }

  return (
    <>
      <SectionHeader title={t('properties.detail.units')} />
      <QueryView query={query} isCompact>
        {renderUnits}
      </QueryView>
    </>
  );
}
