import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  EmptyState,
  QueryList,
  Screen,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {MarkAllReadButton} from '../components/MarkAllReadButton';
import {NotificationRow} from '../components/NotificationRow';
import {PushPermissionBanner} from '../components/PushPermissionBanner';
import {useNotifications} from '../hooks/useNotifications';
import {useOpenNotification} from '../hooks/useOpenNotification';
import {usePushReason} from '../hooks/usePushReason';

export function NotificationsScreen() {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const query = useNotifications();
  const openNotification = useOpenNotification();
  const reason = usePushReason();

  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader
          title={t('notifications.title')}
          accessory={query.data && <MarkAllReadButton />}
        />
      }
      banner={<PushPermissionBanner />}>
      <QueryList
        query={query}
        layout="rows"
        getKey={notification => notification.id}
        getSectionTitle={notification => formatDay(notification.sentAt)}
        empty={
          <EmptyState
            illustration="notifications"
            title={t('notifications.empty')}
            message={reason}
          />
        }
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
      />
    </Screen>
  );
}
