import {useTranslation} from 'react-i18next';
import type {ContractRead} from '../../../services/api';
import {Badge} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';

const TONES = {
  active: 'success',
  upcoming: 'indigo',
  expired: 'neutral',
  cancelled: 'danger',
} as const;

interface ContractStatusBadgeProps {
  contract: ContractRead;
}

export function ContractStatusBadge({contract}: ContractStatusBadgeProps) {
  const {t} = useTranslation();
  const {currentDate} = useFirmConfig();
  const isUpcoming =
    contract.status === 'active' && contract.startDate > currentDate;
  const status = isUpcoming ? 'upcoming' : contract.status;

  return <Badge label={t(`contracts.status.${status}`)} tone={TONES[status]} />;
}
