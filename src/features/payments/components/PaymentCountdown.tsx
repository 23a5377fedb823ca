import {useTranslation} from 'react-i18next';
import {Badge} from '../../../shared/components';
import {useRemainingSeconds} from '../hooks/useRemainingSeconds';

const URGENT_THRESHOLD_SECONDS = 120;

interface PaymentCountdownProps {
  expiresAt: string;
}

export function PaymentCountdown({expiresAt}: PaymentCountdownProps) {
  const {t} = useTranslation();
  const remainingSeconds = useRemainingSeconds(expiresAt);

  return (
    <Badge
      icon="hourglass-outline"
      tone={remainingSeconds > URGENT_THRESHOLD_SECONDS ? 'warning' : 'danger'}
      label={
        remainingSeconds > 0
          ? t('payments.countdown', {time: formatDuration(remainingSeconds)})
          : t('payments.expired.title')
      }
    />
  );
}

function formatDuration(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
