import {LocalPushService, type PushService} from '../platform';
import {
  startBackgroundFetch,
  stopBackgroundFetch,
} from './backgroundFetch.service';
import {
  observeNotificationPresses,
  removeNotifications,
  showNotification,
} from './notifications.service';
import {getPushPermission, requestPushPermission} from './permissions.service';
import {cacheStorage} from './storage.service';

export function createPushService(): PushService {
  return new LocalPushService(
    {
      showNotification,
      removeNotifications,
      onPress: observeNotificationPresses(),
      getPermission: getPushPermission,
      requestPermission: requestPushPermission,
      startBackgroundFetch,
      stopBackgroundFetch,
    },
    cacheStorage,
  );
}
