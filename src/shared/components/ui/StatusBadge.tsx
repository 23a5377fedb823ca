import {useTranslation} from 'react-i18next';
import {STATUS_TONES} from '../../../theme';
import {Badge} from './Badge';

interface StatusBadgeProps {
  status: keyof typeof STATUS_TONES;
}

export function StatusBadge({status}: StatusBadgeProps) {
  const {t} = useTranslation();

  return (
    <Badge label={t(`common.status.${status}`)} tone={STATUS_TONES[status]} />
  );
}
