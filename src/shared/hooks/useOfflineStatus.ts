import {
  onlineManager,
  QueryClientContext,
  type QueryClient,
} from '@tanstack/react-query';
import {useContext, useSyncExternalStore} from 'react';

interface OfflineStatus {
  /** True when the device has no connection or the server is unreachable. */
  isOffline: boolean;
  /** While offline, the epoch milliseconds of the newest response in use; otherwise null. */
  lastUpdatedAt: number | null;
}

const getIsOffline = () => !onlineManager.isOnline();

function getLastUpdatedAt(queryClient: QueryClient): number | null {
  const queries = queryClient.getQueryCache().findAll({type: 'active'});
  return Math.max(0, ...queries.map(({state}) => state.dataUpdatedAt)) || null;
}

export function useOfflineStatus(): OfflineStatus {
  // Undefined in the error boundary's fallback.
  const queryClient = useContext(QueryClientContext);
  const isOffline = useSyncExternalStore(onlineManager.subscribe, getIsOffline);
  return {
    isOffline,
    lastUpdatedAt:
      isOffline && queryClient ? getLastUpdatedAt(queryClient) : null,
  };
}
