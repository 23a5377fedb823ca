import {useTranslation} from 'react-i18next';
import type {Outcome} from '../../../services/api';
import {STATUS_TONES} from '../../../theme';
import {Badge} from './Badge';

interface StatusBadgeProps {
  status: keyof typeof STATUS_TONES;
  /** Replaces "Job done" for a completed visit that did not resolve the problem. */
  outcome?: Outcome | null;
}

export function StatusBadge({status, outcome}: StatusBadgeProps) {
  const {t} = useTranslation();

  if (outcome && outcome !== 'resolved') {
    return <Badge tone="warning" label={t(`common.outcome.${outcome}`)} />;
  }
  return (
    <Badge label={t(`common.status.${status}`)} tone={STATUS_TONES[status]} />
  );
}
