import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {
  getRequestLocationOptions,
  listEngineerLocationsOptions,
  type EngineerLocationRead,
  type LocationChangedEvent,
} from '../../../services/api';
import {subscribeToRealtime} from '../../../services/realtime';
import {useServerTime} from '../../../shared/hooks/useServerTime';
import {AGE_CHECK_INTERVAL_MS, isRecentLocation} from '../utils/location.utils';

function useLocationEvents(
  onEvent: (event: LocationChangedEvent) => void,
): void {
  const handleEvent = useEffectEvent(onEvent);

  useEffect(
    () =>
      subscribeToRealtime(event => {
        if (event.type === 'location_changed') {
          handleEvent(event);
        }
      }),
    [],
  );
}

/** `location` is null unless the engineer has reported a position recently. */
export function useRequestLocation(requestId: string) {
  const queryClient = useQueryClient();
  const serverTimeMs = useServerTime(AGE_CHECK_INTERVAL_MS);
  const options = getRequestLocationOptions({path: {id: requestId}});
  const {data, isLoading} = useQuery(options);

  useLocationEvents(async event => {
    if (event.requestId === requestId) {
      // A pending response can predate the event, and would overwrite it.
      await queryClient.cancelQueries({queryKey: options.queryKey});
      queryClient.setQueryData(options.queryKey, {location: event.location});
    }
  });

  const location = data?.location;
  return {
    location:
      location && isRecentLocation(location, serverTimeMs) ? location : null,
    isLoading,
  };
}

/** Returns the recent positions. They are kept current only while `isEnabled`. */
export function useEngineerLocations(
  isEnabled: boolean,
): EngineerLocationRead[] {
  const queryClient = useQueryClient();
  const serverTimeMs = useServerTime(AGE_CHECK_INTERVAL_MS);
  const options = listEngineerLocationsOptions();
  const {data} = useQuery({...options, enabled: isEnabled});

  useLocationEvents(({engineerId, requestId, location}) => {
    if (isEnabled) {
      queryClient.setQueryData(options.queryKey, page => ({
        items: [
          ...(page?.items ?? []).filter(item => item.engineerId !== engineerId),
          {engineerId, requestId, ...location},
        ],
        nextCursor: null,
      }));
    }
  });

  return (data?.items ?? []).filter(location =>
    isRecentLocation(location, serverTimeMs),
  );
}
