import {useServerTime} from '../../../shared/hooks/useServerTime';

const MS_PER_SECOND = 1000;

/** Counts down to 0 by the server's clock. Returns Infinity when `expiresAt` is null. */
export function useRemainingSeconds(expiresAt: string | null): number {
  const nowMs = useServerTime(MS_PER_SECOND);
  const deadlineMs = expiresAt === null ? Infinity : Date.parse(expiresAt);
  return Math.max(0, Math.ceil((deadlineMs - nowMs) / MS_PER_SECOND));
}
