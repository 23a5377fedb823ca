import {useTranslation} from 'react-i18next';
import {Notice} from '../../../shared/components';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {useCurrentUser} from '../../auth';
import type {AmountDue} from '../payments.types';
import {getAttemptStatus} from '../utils/checkout.utils';

const APPEARANCES = {
  authenticating: {icon: 'shield-checkmark-outline', tone: 'warning'},
  processing: {icon: 'time-outline', tone: 'info'},
  failed: {icon: 'alert-circle-outline', tone: 'danger'},
} as const;

export function PaymentAttemptNotice(amountDue: AmountDue) {
  const {t} = useTranslation();
  const audience = useCurrentUser().role === 'customer' ? 'customer' : 'staff';
  const status = getAttemptStatus(amountDue);
  const title = status && t(`payments.attempt.${status}.title`);
  useAnnouncement(title);

  if (!status) {
    return null;
  }
  return (
    <Notice
      {...APPEARANCES[status]}
      title={title}
      message={t(`payments.attempt.${status}.${audience}`)}
    />
  );
}
