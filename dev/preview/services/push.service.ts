import {
  LocalPushService,
  createEmitter,
  type KeyValueStorage,
  type PushMessage,
  type PushService,
} from '../../../src/services/platform';
import {removeSystemNotice, showSystemNotice} from './systemNotice';

export function createPushService(storage: KeyValueStorage): PushService {
  const presses = createEmitter<PushMessage>();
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
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      // A background tab keeps its WebSocket open.
      startBackgroundFetch: async () => {},
      stopBackgroundFetch: async () => {},
    },
    storage,
  );
}
