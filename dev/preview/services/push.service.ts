import {
  LocalPushService,
  createEmitter,
  type KeyValueStorage,
  type PushMessage,
  type PushPermission,
  type PushService,
} from '../../../src/services/platform';
import {isPermissionDenied} from './permissions.service';
import {removeSystemNotice, showSystemNotice} from './systemNotice';

export function createPushService(storage: KeyValueStorage): PushService {
  const presses = createEmitter<PushMessage>();
  let permission: PushPermission = isPermissionDenied
    ? 'requestable'
    : 'granted';
  return new LocalPushService(
    {
      showNotification: async message =>
        showSystemNotice({
          label: 'Phone notification',
          title: message.title,
          body: message.body,
          onPress: () => presses.emit(message),
        }),
      removeNotifications: async () => removeSystemNotice('Phone notification'),
      onPress: presses.subscribe,
      getPermission: async () => permission,
      async requestPermission() {
        permission = isPermissionDenied ? 'blocked' : 'granted';
        return permission;
      },
      // A background tab keeps its WebSocket open.
      startBackgroundFetch: async () => {},
      stopBackgroundFetch: async () => {},
    },
    storage,
  );
}
