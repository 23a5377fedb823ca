import {focusManager, onlineManager} from '@tanstack/react-query';
import ReconnectingWebSocket from 'partysocket/ws';
import type {LiveEvent} from '../api';
import {createEmitter, type Unsubscribe} from '../platform';

const SESSION_ENDED_CLOSE_CODE = 4401;
const POLL_INTERVAL_MS = 15_000;
const MIN_RECONNECTION_DELAY_MS = 1_000;
const MAX_RECONNECTION_DELAY_MS = 30_000;
const CONNECTION_TIMEOUT_MS = 15_000;

/** `resync` means that events can have been missed. It follows each connection, and repeats while disconnected. */
export type RealtimeEvent = LiveEvent | {type: 'resync'};

interface RealtimeOptions {
  apiBaseUrl: string;
  token: string;
  onSessionEnded: () => void;
}

const events = createEmitter<RealtimeEvent>();

export const subscribeToRealtime = events.subscribe;

function createSocket(apiBaseUrl: string): ReconnectingWebSocket {
  return new ReconnectingWebSocket(
    `${apiBaseUrl.replace(/^http/, 'ws')}/events`,
    null,
    {
      startClosed: !onlineManager.isOnline(),
      // A queued message would be sent before the token.
      maxEnqueuedMessages: 0,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      // The jitter spreads the clients' reconnections after a server restart.
      minReconnectionDelay: MIN_RECONNECTION_DELAY_MS * (1 + Math.random()),
      maxReconnectionDelay: MAX_RECONNECTION_DELAY_MS,
      reconnectionDelayGrowFactor: 2,
      shouldReconnectOnClose: ({code}) => code !== SESSION_ENDED_CLOSE_CODE,
    },
  );
}

/** The socket stays open in the background, to deliver notifications until the system suspends the app. */
export function connectRealtime({
  apiBaseUrl,
  token,
  onSessionEnded,
}: RealtimeOptions): Unsubscribe {
  const socket = createSocket(apiBaseUrl);
  let isReady = false;

  socket.onopen = () => socket.send(JSON.stringify({token}));
  socket.onmessage = ({data}) => {
    const message: LiveEvent | {type: 'ready'} = JSON.parse(data);
    isReady = true;
    events.emit(message.type === 'ready' ? {type: 'resync'} : message);
  };
  socket.onclose = ({code}) => {
    isReady = false;
    if (code === SESSION_ENDED_CLOSE_CODE) {
      onSessionEnded();
    }
  };

  const pollTimer = setInterval(() => {
    if (!onlineManager.isOnline() || !focusManager.isFocused()) {
      return;
    }
    if (isReady) {
      // Only a write reveals a connection that the server dropped while the phone had no signal.
      socket.send(JSON.stringify({type: 'ping'}));
    } else {
      events.emit({type: 'resync'});
    }
  }, POLL_INTERVAL_MS);
  const unsubscribeFromOnline = onlineManager.subscribe(isOnline =>
    isOnline ? socket.reconnect() : socket.close(),
  );
  const unsubscribeFromFocus = focusManager.subscribe(isFocused => {
    // After a suspension, a socket can report OPEN although its connection is dead.
    if (isFocused && onlineManager.isOnline()) {
      socket.reconnect();
    }
  });

  return () => {
    clearInterval(pollTimer);
    unsubscribeFromOnline();
    unsubscribeFromFocus();
    socket.close();
  };
}
