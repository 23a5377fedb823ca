import {useState} from 'react';
import type {Coordinates} from '../../../services/platform';
import {calculateDistanceMeters} from '../utils/location.utils';

/**
 * Returns the coordinates that a trip's map fits. They include an earlier position, so that the marker
 * moves across a still map, which zooms in each time the distance has halved.
 */
export function useTripCamera(
  destination: Coordinates,
  position: Coordinates | null,
): Coordinates[] {
  const [anchor, setAnchor] = useState(position);

  if (position === null) {
    return [destination];
  }
  if (
    anchor === null ||
    calculateDistanceMeters(position, destination) <
      calculateDistanceMeters(anchor, destination) / 2
  ) {
    setAnchor(position);
  }
  return [destination, position, anchor ?? position];
}
