import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PropertyRead, UnitRead} from '../../../services/api';
import {EmptyState, QueryView, SectionHeader} from '../../../shared/components';
import {UnitChecklist, useProperties, useUnits} from '../../properties';
import type {ContractTerms} from '../hooks/useContractForm';

interface ContractUnitsFieldProps {
  control: Control<ContractTerms>;
  ownerId: string;
}

export function ContractUnitsField({
  control,
  ownerId,
}: ContractUnitsFieldProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {field} = useController({control, name: 'unitIds'});
  const propertiesQuery = useProperties(ownerId);
  const unitsQuery = useUnits({ownerId});

  function renderProperty({id, label}: PropertyRead, allUnits: UnitRead[]) {
    const units = allUnits.filter(unit => unit.propertyId === id);
    return (
      units.length > 0 && (
        <Fragment key={id}>
          <SectionHeader title={t('contracts.unitsAt', {label})} />
          <UnitChecklist
            units={units}
            selectedIds={field.value}
            onChange={field.onChange}
          />
        </Fragment>
      )
    );
  }

  if (unitsQuery.data?.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="units"
        title={t('contracts.form.noUnitsTitle')}
        message={t('contracts.form.noUnitsMessage')}
        action={{
          label: t('contracts.form.openProperties'),
          onPress: () => navigation.navigate('Properties', {ownerId}),
        }}
      />
    );
  }
  return (
    <QueryView query={unitsQuery} isCompact>
      {units => (
        <QueryView query={propertiesQuery} isCompact>
          {properties =>
            properties.map(property => renderProperty(property, units))
          }
        </QueryView>
      )}
    </QueryView>
  );
}
