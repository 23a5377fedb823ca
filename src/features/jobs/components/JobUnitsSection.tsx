import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard, Note, SectionHeader} from '../../../shared/components';
import {UnitRow, useUnitFormatters} from '../../properties';
import type {JobProps} from '../jobs.types';

export function JobUnitsSection({job}: JobProps) {
  const {t} = useTranslation();
  const {formatUnitDetails, formatLastService} = useUnitFormatters();

  return (
    <>
      <SectionHeader title={t('jobs.detail.units')} />
      <ListCard>
        {job.units.map(unit => (
          <Fragment key={unit.id}>
            <UnitRow
              unit={unit}
              subtitle={`${formatUnitDetails(unit)}\n${formatLastService(unit)}`}
            />
            {unit.notes ? (
              <Note icon="document-text-outline" text={unit.notes} />
            ) : null}
          </Fragment>
        ))}
      </ListCard>
    </>
  );
}
