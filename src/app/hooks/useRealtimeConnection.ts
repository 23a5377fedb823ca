import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useSession} from '../../features/auth';
import {usePlatformServices} from '../../services/platform';
import {
  connectRealtime,
  invalidateOnRealtimeEvents,
} from '../../services/realtime';

export function useRealtimeConnection(token: string): void {
  const {apiBaseUrl} = usePlatformServices();
  const {endSession} = useSession();
  const queryClient = useQueryClient();

  useEffect(() => invalidateOnRealtimeEvents(queryClient), [queryClient]);

  useEffect(
    () =>
      connectRealtime({
        apiBaseUrl,
        token,
        onSessionEnded: () => endSession('sessionExpired'),
      }),
    [apiBaseUrl, token, endSession],
  );
}
