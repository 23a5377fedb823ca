import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../shared/components';
import {useUnreadCount} from '../hooks/useNotifications';

/** For a brand header. */
export function NotificationBell() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();

  return (
    <IconButton
      variant="header"
      icon="notifications-outline"
      label={
        count > 0
          ? t('notifications.bellLabel', {count})
          : t('notifications.title')
      }
      hasDot={count > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
