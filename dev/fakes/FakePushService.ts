import {
  createEmitter,
  type PushMessage,
  type PushPermission,
  type PushRegistration,
  type PushService,
  type Unsubscribe,
} from '../../src/services/platform';

export class FakePushService implements PushService {
  readonly registeredTokens: string[] = [];
  displayedMessages: PushMessage[] = [];
  permission: PushPermission = 'granted';
  /** The user's answer to the permission prompt. */
  promptResult: PushPermission = 'granted';
  private readonly messages = createEmitter<PushMessage>();
  private readonly presses = createEmitter<PushMessage>();
  private unsubscribeSource?: Unsubscribe;

  register = async ({source}: PushRegistration) => {
    this.unsubscribeSource?.();
    this.unsubscribeSource = source.subscribe(async () => {
      (await source.fetchUnread()).forEach(this.display);
    });
    const token = `push-token-${this.registeredTokens.length + 1}`;
    this.registeredTokens.push(token);
    return token;
  };

  unregister = async () => {
    this.unsubscribeSource?.();
    this.displayedMessages = [];
  };

  display = async (message: PushMessage) => {
    if (!this.displayedMessages.some(({id}) => id === message.id)) {
      this.displayedMessages.push(message);
      this.messages.emit(message);
    }
  };

  onMessage = this.messages.subscribe;
  onPress = this.presses.subscribe;
  pressNotification = this.presses.emit;

  getPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'requestable') {
      this.permission = this.promptResult;
    }
    return this.permission;
  };
}
