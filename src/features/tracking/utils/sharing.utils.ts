import {AppState} from 'react-native';
import {
  subscribeToForeground,
  type Unsubscribe,
} from '../../../services/platform';

/**
 * Calls `start` as soon as the app is visible, which Android requires, and again on each return to the
 * foreground until it resolves to true. Only the first call may prompt for permission: closing the
 * prompt is itself a return to the foreground.
 */
export function startInForeground(
  start: () => Promise<boolean>,
  hasPermission: () => Promise<boolean>,
): Unsubscribe {
  let hasAttempted = false;
  let isActive = true;
  const unsubscribe = subscribeToForeground(attemptStart);

  function stopAttempts() {
    isActive = false;
    unsubscribe();
  }

  async function attemptStart() {
    const canAttempt = !hasAttempted || (await hasPermission());
    hasAttempted = true;
    if (canAttempt && isActive && (await start())) {
      stopAttempts();
    }
  }

  if (AppState.currentState !== 'background') {
    attemptStart();
  }
  return stopAttempts;
}
