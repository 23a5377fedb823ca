import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '../../../services/platform';
import {Banner} from '../../../shared/components';
import {usePushPermission} from '../hooks/usePushPermission';

export function PushPermissionBanner() {
  const {t} = useTranslation();
  const {permissions} = usePlatformServices();
  const {permission, requestPermission} = usePushPermission();

  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="notifications-off-outline"
      title={t('notifications.permission.off')}
      action={
        permission === 'blocked'
          ? {label: t('common.openSettings'), onPress: permissions.openSettings}
          : {
              label: t('notifications.permission.turnOn'),
              onPress: requestPermission,
            }
      }
    />
  );
}
