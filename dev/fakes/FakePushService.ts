import {
  createEmitter,
  type PushMessage,
  type PushPermission,
  type PushRegistration,
  type PushService,
  type PushSource,
  type Unsubscribe,
} from '../../src/services/platform';

export class FakePushService implements PushService {
  readonly registeredTokens: string[] = [];
  displayedMessages: PushMessage[] = [];
  permission: PushPermission = 'granted';
  /** The user's answer to the permission prompt. */
  promptResult: PushPermission = 'granted';
  private readonly messages = createEmitter<PushMessage>();
  private readonly pendingPresses: PushMessage[] = [];
  private pressListener?: (message: PushMessage) => void;
  private unsubscribeSource?: Unsubscribe;

  register = async ({source}: PushRegistration) => {
    this.unsubscribeSource?.();
    this.unsubscribeSource = source.subscribe(() => this.displayMissed(source));
    const token = `push-token-${this.registeredTokens.length + 1}`;
    this.registeredTokens.push(token);
    return token;
  };

  displayMissed = async (source: PushSource) => {
    const unread = await source.fetchUnread().catch(() => []);
    unread.forEach(this.displayOnce);
  };

  unregister = async () => {
    this.unsubscribeSource?.();
    this.displayedMessages = [];
  };

  private displayOnce = (message: PushMessage) => {
    if (!this.displayedMessages.some(({id}) => id === message.id)) {
      this.displayedMessages.push(message);
      this.messages.emit(message);
    }
  };

  onMessage = this.messages.subscribe;

  onPress = (listener: (message: PushMessage) => void) => {
    this.pressListener = listener;
    Promise.resolve().then(() =>
      this.pendingPresses.splice(0).forEach(this.pressNotification),
    );
    return () => {
      this.pressListener = undefined;
    };
  };

  /** Without a listener, the press is kept like the one that launches the app. */
  pressNotification = (message: PushMessage) => {
    if (this.pressListener) {
      this.pressListener(message);
    } else {
      this.pendingPresses.push(message);
    }
  };

  getPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'requestable') {
      this.permission = this.promptResult;
    }
    return this.permission;
  };
}
