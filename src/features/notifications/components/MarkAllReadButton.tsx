import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../shared/components';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {
  useMarkAllNotificationsRead,
  useUnreadCount,
} from '../hooks/useNotifications';

export function MarkAllReadButton() {
  const {t} = useTranslation();
  const {isOffline} = useOfflineStatus();
  const unreadCount = useUnreadCount();
  const mutation = useMarkAllNotificationsRead();

  if (unreadCount === 0) {
    return null;
  }
  return (
    <IconButton
      icon="checkmark-done"
      color="primary"
      label={t('notifications.markAllRead')}
      isDisabled={isOffline || mutation.isPending}
      onPress={() => mutation.mutate({})}
    />
  );
}
