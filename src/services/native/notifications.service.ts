import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {lightTheme} from '../../theme';
import type {
  LocationSharingOptions,
  PushDevice,
  PushMessage,
} from '../platform';

const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: lightTheme.colors.primary,
  // Without a press action, a tap does not open the app.
  pressAction: {id: 'default'},
};

export async function showNotification(
  message: PushMessage,
  channelName: string,
): Promise<void> {
  const channelId = 'updates';
  const body = escapeMarkup(message.body);
  await notifee.createChannel({
    id: channelId,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: message.id,
    title: escapeMarkup(message.title),
    body,
    data: {message: JSON.stringify(message)},
    android: {
      ...ANDROID_DEFAULTS,
      channelId,
      style: {type: AndroidStyle.BIGTEXT, text: body},
    },
    ios: {sound: 'default'},
  });
}

export function removeNotifications(): Promise<void> {
  return notifee.cancelDisplayedNotifications();
}

/** Call at startup: a tap can arrive before the app has mounted, and is then kept for the first listener. */
export function observeNotificationPresses(): PushDevice['onPress'] {
  const listeners = new Set<(message: PushMessage) => void>();
  // The tap that launches the app is reported both as an event and as the initial notification.
  const handledIds = new Set<string>();
  let pendingMessage: PushMessage | null = null;

  function flushPendingMessage() {
    const message = pendingMessage;
    if (message && listeners.size > 0 && !handledIds.has(message.id)) {
      handledIds.add(message.id);
      listeners.forEach(listener => listener(message));
    }
  }

  function handlePress(notification?: Notification) {
    const serializedMessage = notification?.data?.message;
    if (typeof serializedMessage === 'string') {
      pendingMessage = JSON.parse(serializedMessage);
    }
    flushPendingMessage();
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    notifee
      .getInitialNotification()
      .then(initial => handlePress(initial?.notification));
    return () => {
      listeners.delete(listener);
    };
  };
}

/** Keeps the process and its location access alive in Android's background. */
export async function startLocationForegroundService({
  channelName,
  title,
  body,
}: LocationSharingOptions['notification']): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  const channelId = 'location-sharing';
  // The service runs while this promise is pending, until stopForegroundService.
  notifee.registerForegroundService(() => new Promise(() => {}));
  await notifee.createChannel({
    id: channelId,
    name: channelName,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: channelId,
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    android: {
      ...ANDROID_DEFAULTS,
      channelId,
      ongoing: true,
      autoCancel: false,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
    },
  });
}

export function stopLocationForegroundService(): Promise<void> {
  return notifee.stopForegroundService();
}

// On Android, Notifee renders titles and bodies as HTML.
function escapeMarkup(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('>', '&gt;')
    : text;
}
