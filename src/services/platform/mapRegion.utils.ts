import type {Coordinates} from './common.types';

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

const STREET_LEVEL_DELTA_DEGREES = 0.006;
/** Leaves room for the markers at the region's edges. */
const MARGIN_FACTOR = 1.6;
const WORLD_REGION: MapRegion = {
  latitude: 20,
  longitude: 0,
  latitudeDelta: 100,
  longitudeDelta: 180,
};

/** Returns the region that a map displays for `MapViewProps.fitCoordinates`. */
export function calculateMapRegion(coordinates: Coordinates[]): MapRegion {
  if (coordinates.length === 0) {
    return WORLD_REGION;
  }
  const vertical = calculateSpan(
    coordinates.map(({lat}) => lat),
    90,
  );
  const horizontal = calculateSpan(
    coordinates.map(({lng}) => lng),
    180,
  );
  return {
    latitude: vertical.center,
    longitude: horizontal.center,
    latitudeDelta: vertical.delta,
    longitudeDelta: horizontal.delta,
  };
}

// MapKit raises an exception for a region that extends beyond ±limitDegrees.
function calculateSpan(degrees: number[], limitDegrees: number) {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  const center = (min + max) / 2;
  const delta = Math.max(
    (max - min) * MARGIN_FACTOR,
    STREET_LEVEL_DELTA_DEGREES,
  );
  return {
    center,
    delta: Math.min(delta, 2 * (limitDegrees - Math.abs(center))),
  };
}
