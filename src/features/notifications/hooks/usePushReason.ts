import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../auth';

/** Returns the sentence that tells the current user what notifications are for. */
export function usePushReason(): string {
  const {t} = useTranslation();
  const {role} = useCurrentUser();
  const audience = role === 'customer' || role === 'engineer' ? role : 'office';
  return t(`notifications.permission.reasons.${audience}`);
}
