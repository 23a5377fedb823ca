import {createContext, useContext, useEffect, useReducer} from 'react';

/** The server's clock minus the device's, in milliseconds. */
export const ClockOffsetContext = createContext(0);

/**
 * Returns the server's time in epoch milliseconds, and renders again at each multiple of `intervalMs`.
 * Countdowns and ages use it because the device's clock can be wrong.
 */
export function useServerTime(intervalMs: number): number {
  const offsetMs = useContext(ClockOffsetContext);
  const [tickCount, incrementTickCount] = useReducer(
    (count: number) => count + 1,
    0,
  );

  useEffect(() => {
    const delayMs = intervalMs - ((Date.now() + offsetMs) % intervalMs);
    const timer = setTimeout(incrementTickCount, delayMs);
    return () => clearTimeout(timer);
  }, [intervalMs, offsetMs, tickCount]);

  return Date.now() + offsetMs;
}
