import type {Coordinates} from '../platform';

export function convertToCoordinates(position: {
  latitude: number;
  longitude: number;
}): Coordinates {
  return {lat: position.latitude, lng: position.longitude};
}
