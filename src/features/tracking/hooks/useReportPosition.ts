import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {
  getLocationSharingOptions,
  isClientError,
  reportLocation,
} from '../../../services/api';
import {
  usePlatformServices,
  type Coordinates,
} from '../../../services/platform';

/**
 * Returns a function that sends a position, and stops the sharing once the server refuses it.
 * A position that is lost is not retried, because the next one replaces it.
 */
export function useReportPosition(): (
  coordinates: Coordinates,
) => Promise<void> {
  const {location} = usePlatformServices();
  const queryClient = useQueryClient();

  return useCallback(
    async coordinates => {
      const result = await reportLocation({
        body: coordinates,
        throwOnError: false,
      });
      if (!isClientError(result)) {
        return;
      }
      // The refusal can predate the engineer's next "On the way".
      const sharing = await queryClient
        .fetchQuery(getLocationSharingOptions())
        .catch(() => null);
      if (!sharing?.job) {
        await location.stopSharing();
      }
    },
    [location, queryClient],
  );
}
