import type {QueryClient} from '@tanstack/react-query';
import {API_TAGS, invalidateTags, type ApiTag} from '../api';
import type {Unsubscribe} from '../platform';
import {subscribeToRealtime, type RealtimeEvent} from './connection';

/** Events within this interval, such as those of an auto-assignment, share one refetch. */
const BATCH_INTERVAL_MS = 150;

const TAGS_BY_EVENT_TYPE: Record<RealtimeEvent['type'], readonly ApiTag[]> = {
  request_changed: [
    'contracts',
    'customers',
    'dispatch',
    'extra-charges',
    'locations',
    'payments',
    'properties',
    'reports',
    'requests',
    'slots',
  ],
  // The event contains the position, which its subscribers apply without a refetch.
  location_changed: [],
  notification_created: ['notifications'],
  contract_changed: ['contracts', 'customers'],
  deletion_queue_changed: ['account-deletion', 'customers', 'users'],
  // A new role or a linked customer record changes what every route returns.
  account_changed: API_TAGS,
  resync: API_TAGS,
};

export function invalidateOnRealtimeEvents(
  queryClient: QueryClient,
): Unsubscribe {
  const pendingTags = new Set<ApiTag>();
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function flushTags() {
    invalidateTags(queryClient, [...pendingTags]);
    pendingTags.clear();
    batchTimer = undefined;
  }

  const unsubscribe = subscribeToRealtime(({type}) => {
    // A newer server can send a type that this release does not know.
    for (const tag of TAGS_BY_EVENT_TYPE[type] ?? []) {
      pendingTags.add(tag);
      batchTimer ??= setTimeout(flushTags, BATCH_INTERVAL_MS);
    }
  });

  return () => {
    clearTimeout(batchTimer);
    unsubscribe();
  };
}
