import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import type {ConnectivityService} from '../platform';
import {subscribeToApiFailures} from './client';
import {isNetworkError, isTimeoutError, isUnavailableError} from './errors';
import {getHealth} from './generated';

const PROBE_TIMEOUT_MS = 8_000;
const PROBE_INTERVAL_MS = 3_000;

function checkServerHealth(): Promise<boolean> {
  return getHealth({timeout: PROBE_TIMEOUT_MS}).then(
    () => true,
    () => false,
  );
}

/**
 * Reports offline while the device has no connection or the server is unreachable.
 * A failed call starts a probe of the server, which repeats until it succeeds.
 */
export function monitorConnectivity(connectivity: ConnectivityService): void {
  onlineManager.setEventListener(setOnline => {
    let isDeviceOnline = true;
    let isProbing = false;
    let isStopped = false;
    let probeTimer: ReturnType<typeof setTimeout> | undefined;

    async function probeServer() {
      clearTimeout(probeTimer);
      isProbing = true;
      const isReachable = await checkServerHealth();
      isProbing = false;
      if (isStopped || !isDeviceOnline) {
        return;
      }
      setOnline(isReachable);
      if (!isReachable) {
        probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
      }
    }

    const unsubscribeFromDevice = connectivity.subscribe(isOnline => {
      isDeviceOnline = isOnline;
      setOnline(isOnline);
    });
    const unsubscribeFromFailures = subscribeToApiFailures(error => {
      const isPossibleOutage =
        isNetworkError(error) ||
        isTimeoutError(error) ||
        isUnavailableError(error);
      if (isPossibleOutage && !isProbing) {
        probeServer();
      }
    });

    return () => {
      isStopped = true;
      clearTimeout(probeTimer);
      unsubscribeFromDevice();
      unsubscribeFromFailures();
    };
  });
}

export function monitorAppState(): void {
  focusManager.setEventListener(setFocused => {
    // iOS reports `inactive` under a system prompt, while the app is still visible.
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
}
