import type {Location, ServiceRequestSummary} from '../../../services/api';
import type {Coordinates} from '../../../services/platform';

const EARTH_RADIUS_METERS = 6_371_000;
const MAX_LOCATION_AGE_MS = 120_000;

/** How often a map checks whether its positions are still recent. */
export const AGE_CHECK_INTERVAL_MS = 5_000;

const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** Returns the straight-line distance, by the haversine formula. */
export function calculateDistanceMeters(
  from: Coordinates,
  to: Coordinates,
): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** The server stops serving a position at the same age, but no event announces that. */
export function isRecentLocation(
  {at}: Location,
  serverTimeMs: number,
): boolean {
  return serverTimeMs - Date.parse(at) < MAX_LOCATION_AGE_MS;
}

/** Returns null after the customer's account has been erased. */
export function getJobCoordinates({
  property: {lat, lng},
}: ServiceRequestSummary): Coordinates | null {
  return lat === null || lng === null ? null : {lat, lng};
}
