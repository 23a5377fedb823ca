import type {Unsubscribe} from './common.types';
import {createEmitter} from './createEmitter';
import {createTaskQueue} from './createTaskQueue';
import type {
  PushDevice,
  PushMessage,
  PushRegistration,
  PushService,
  PushSource,
} from './push.types';
import type {KeyValueStorage} from './storage.types';
import {subscribeToForeground} from './subscribeToForeground';

const TOKEN_KEY = 'push.token';
const CHANNEL_NAME_KEY = 'push.channelName';
const SEEN_IDS_KEY = 'push.seenIds';
const MAX_SEEN_ID_COUNT = 500;

/** Push without a vendor: reads the server's notifications and displays them as local ones. */
export class LocalPushService implements PushService {
  private readonly messages = createEmitter<PushMessage>();
  private registration: PushRegistration | null = null;
  private subscriptions: Unsubscribe[] = [];
  /** Serializes access to the seen ids: socket and foreground events often arrive together. */
  private readonly enqueue = createTaskQueue();

  constructor(
    private readonly device: PushDevice,
    private readonly storage: KeyValueStorage,
  ) {}

  register = async (registration: PushRegistration) => {
    const catchUp = () => this.catchUp(registration);
    this.removeSubscriptions();
    this.registration = registration;
    this.subscriptions = [
      registration.source.subscribe(catchUp),
      subscribeToForeground(catchUp),
    ];
    await Promise.all([
      this.storage.setItem(CHANNEL_NAME_KEY, registration.channelName),
      catchUp(),
      this.device.startBackgroundFetch(catchUp),
    ]);
    return this.getOrCreateToken();
  };

  displayMissed = async (source: PushSource) => {
    const channelName = await this.storage.getItem(CHANNEL_NAME_KEY);
    if (channelName !== null) {
      this.registration ??= {source, channelName};
      await this.catchUp(this.registration);
    }
  };

  unregister = async () => {
    this.removeSubscriptions();
    this.registration = null;
    await this.device.stopBackgroundFetch();
    await this.enqueue(async () => {
      await this.device.removeNotifications();
      await this.storage.removeItem(CHANNEL_NAME_KEY);
      await this.storage.removeItem(SEEN_IDS_KEY);
      await this.storage.removeItem(TOKEN_KEY);
    });
  };

  onMessage = this.messages.subscribe;
  onPress: PushService['onPress'] = listener => this.device.onPress(listener);
  getPermission = () => this.device.getPermission();
  requestPermission = () => this.device.requestPermission();

  private async catchUp(registration: PushRegistration): Promise<void> {
    // The messages stay unread after a failed fetch, so the next catch-up displays them.
    const unread = await registration.source.fetchUnread().catch(() => null);
    await this.enqueue(async () => {
      if (unread === null || registration !== this.registration) {
        return;
      }
      // Messages from before sign-in belong in the inbox, not in a burst of alerts.
      const isFirstFetch = (await this.storage.getItem(SEEN_IDS_KEY)) === null;
      await (isFirstFetch
        ? this.markSeen(unread)
        : this.displayUnseen(unread, registration));
    });
  }

  private async displayUnseen(
    messages: PushMessage[],
    {channelName}: PushRegistration,
  ): Promise<void> {
    const unseen = await this.markSeen(messages);
    const canDisplay = (await this.getPermission()) === 'granted';
    for (const message of unseen.reverse()) {
      if (canDisplay) {
        await this.device.showNotification(message, channelName);
      }
      this.messages.emit(message);
    }
  }

  /** Resolves to the subset of `messages` that had not been seen. */
  private async markSeen(messages: PushMessage[]): Promise<PushMessage[]> {
    const seenIds: string[] = JSON.parse(
      (await this.storage.getItem(SEEN_IDS_KEY)) ?? '[]',
    );
    const nextIds = [...new Set([...messages.map(({id}) => id), ...seenIds])];
    await this.storage.setItem(
      SEEN_IDS_KEY,
      JSON.stringify(nextIds.slice(0, MAX_SEEN_ID_COUNT)),
    );
    return messages.filter(({id}) => !seenIds.includes(id));
  }

  // The token identifies an installation and authorizes nothing, so Math.random is sufficient.
  private async getOrCreateToken(): Promise<string> {
    const token =
      (await this.storage.getItem(TOKEN_KEY)) ??
      `local-${Date.now().toString(36)}${Math.random().toString(36).slice(2)}`;
    await this.storage.setItem(TOKEN_KEY, token);
    return token;
  }

  private removeSubscriptions(): void {
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  }
}
