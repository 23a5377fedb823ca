import {useTranslation} from 'react-i18next';
import type {UnitRead} from '../../../services/api';
import {Badge} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {isDueForService} from '../utils/unit.utils';

interface ServiceDueBadgeProps {
  unit: UnitRead;
}

export function ServiceDueBadge({unit}: ServiceDueBadgeProps) {
  const {t} = useTranslation();
  const {currentDate} = useFirmConfig();

  return isDueForService(unit, currentDate) ? (
    <Badge tone="warning" label={t('properties.unit.due')} />
  ) : null;
}
