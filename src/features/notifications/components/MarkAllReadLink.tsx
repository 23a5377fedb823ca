import {useTranslation} from 'react-i18next';
import {TextLink} from '../../../shared/components';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {
  useMarkAllNotificationsRead,
  useUnreadCount,
} from '../hooks/useNotifications';

export function MarkAllReadLink() {
  const {t} = useTranslation();
  const {isOffline} = useOfflineStatus();
  const unreadCount = useUnreadCount();
  const mutation = useMarkAllNotificationsRead();

  if (unreadCount === 0) {
    return null;
  }
  return (
    <TextLink
      label={t('notifications.markAllRead')}
      isDisabled={isOffline || mutation.isPending}
      onPress={() => mutation.mutate({})}
    />
  );
}
