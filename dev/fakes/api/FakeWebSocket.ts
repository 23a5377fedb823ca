import type {LiveEvent} from '../../../src/services/api';
import {createCollection} from './collection';
import {store} from './store';

interface SocketEvent {
  type: 'open' | 'message' | 'close';
  data?: string;
  code?: number;
}

type SocketListener = (event: SocketEvent) => void;

const CONNECTING = 0;
const OPEN = 1;
const CLOSED = 3;
const ABNORMAL_CLOSE_CODE = 1006;

const sockets = createCollection<FakeWebSocket>();

export function getOpenSockets(): FakeWebSocket[] {
  return sockets.filter(socket => socket.readyState === OPEN);
}

/** A connection to the in-memory /events route. It replaces the global `WebSocket`. */
export class FakeWebSocket {
  readyState = CONNECTING;
  readonly sentMessages: unknown[] = [];
  private readonly listeners = new Map<string, SocketListener>();

  constructor(readonly url: string) {
    sockets.push(this);
    Promise.resolve().then(() => this.connect());
  }

  addEventListener(type: string, listener: SocketListener): void {
    this.listeners.set(type, listener);
  }

  removeEventListener(type: string): void {
    this.listeners.delete(type);
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
    if (this.sentMessages.length === 1) {
      this.receiveMessage({type: 'ready'});
    }
  }

  close(code: number): void {
    this.readyState = CLOSED;
    this.dispatchEvent({type: 'close', code});
  }

  receiveMessage(message: LiveEvent | {type: 'ready'}): void {
    this.dispatchEvent({type: 'message', data: JSON.stringify(message)});
  }

  private connect(): void {
    if (
      this.readyState === CONNECTING &&
      store.isReachable &&
      store.canOpenSockets
    ) {
      this.readyState = OPEN;
      this.dispatchEvent({type: 'open'});
    } else {
      this.close(ABNORMAL_CLOSE_CODE);
    }
  }

  private dispatchEvent(event: SocketEvent): void {
    this.listeners.get(event.type)?.(event);
  }
}
