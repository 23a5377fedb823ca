import type {Unsubscribe} from './common.types';

export interface PushMessage {
  id: string;
  userId: string;
  title: string;
  body: string;
  requestId: string | null;
  contractId: string | null;
}

/** The signed-in account's notifications on the server. */
export interface PushSource {
  /** Resolves to the unread notifications, newest first. */
  fetchUnread(): Promise<PushMessage[]>;
  /** Calls `listener` when the WebSocket announces a notification or reconnects. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface PushRegistration {
  source: PushSource;
  /** The translated name of the Android notification channel. */
  channelName: string;
}

/** `blocked` can be changed in Settings only. */
export type PushPermission = 'granted' | 'requestable' | 'blocked';

export interface PushService {
  /**
   * Displays each unread message of `source` once: when it is announced, on foreground and on
   * background fetch. Messages that exist at the first registration after sign-in are skipped.
   * Resolves to this installation's push token.
   */
  register(registration: PushRegistration): Promise<string>;
  /** Catches up once, in a process that has not mounted the app. Requires an earlier `register`. */
  displayMissed(source: PushSource): Promise<void>;
  /** Stops delivery and removes the displayed notifications. */
  unregister(): Promise<void>;
  /** Calls `listener` once for each new message, with or without permission to display it. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Calls `listener` for each tapped notification, including the one that launched the app. */
  onPress(listener: (message: PushMessage) => void): Unsubscribe;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
}

/** The device functions on which `LocalPushService` is built. */
export interface PushDevice extends Pick<
  PushService,
  'onPress' | 'getPermission' | 'requestPermission'
> {
  showNotification(message: PushMessage, channelName: string): Promise<void>;
  removeNotifications(): Promise<void>;
  startBackgroundFetch(task: () => Promise<void>): Promise<void>;
  stopBackgroundFetch(): Promise<void>;
}
