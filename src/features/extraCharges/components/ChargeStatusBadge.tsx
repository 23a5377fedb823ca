import {useTranslation} from 'react-i18next';
import type {ExtraChargeRead} from '../../../services/api';
import {Badge} from '../../../shared/components';

const STATUS_TONES = {
  proposed: 'warning',
  approved: 'info',
  paid: 'success',
  declined: 'danger',
  withdrawn: 'neutral',
} as const;

interface ChargeStatusBadgeProps {
  extraCharge: ExtraChargeRead;
}

export function ChargeStatusBadge({extraCharge}: ChargeStatusBadgeProps) {
  const {t} = useTranslation();
  const status = extraCharge.isPaid ? 'paid' : extraCharge.status;

  return (
    <Badge
      tone={STATUS_TONES[status]}
      label={t(`extraCharges.status.${status}`)}
    />
  );
}
