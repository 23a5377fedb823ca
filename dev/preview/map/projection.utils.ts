import type {Coordinates, MapRegion} from '../../../src/services/platform';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the centre in Web Mercator units (0 to 1). The world is 2^zoom px wide. */
export interface Camera extends Point {
  zoom: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

function projectCoordinates({lat, lng}: Coordinates): Point {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

/** Returns the distance of `coordinates` from the camera's centre, in px. */
export function convertToOffset(
  coordinates: Coordinates,
  camera: Camera,
): Point {
  const {x, y} = projectCoordinates(coordinates);
  return {
    x: (x - camera.x) * 2 ** camera.zoom,
    y: (y - camera.y) * 2 ** camera.zoom,
  };
}

export function convertToCoordinates(
  offset: Point,
  camera: Camera,
): Coordinates {
  const {x, y} = moveCamera(camera, offset);
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - Math.floor(x) - 0.5) * 360,
  };
}

export function moveCamera({x, y, zoom}: Camera, offset: Point): Camera {
  return {x: x + offset.x / 2 ** zoom, y: y + offset.y / 2 ** zoom, zoom};
}

export function fitCamera(region: MapRegion, {width, height}: Size): Camera {
  const center = projectCoordinates({
    lat: region.latitude,
    lng: region.longitude,
  });
  const corner = projectCoordinates({
    lat: region.latitude - region.latitudeDelta / 2,
    lng: region.longitude + region.longitudeDelta / 2,
  });
  const worldWidthPx =
    Math.min(width / (corner.x - center.x), height / (corner.y - center.y)) / 2;
  return {...center, zoom: Math.log2(worldWidthPx)};
}
