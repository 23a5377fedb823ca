import type {MapMarker} from '../../../src/services/platform';
import {
  convertToCoordinates,
  convertToOffset,
  type Camera,
  type Point,
} from './projection.utils';
import {useDrag} from './useDrag';
import {useTween} from './useTween';

interface PreviewMapMarkerProps {
  marker: MapMarker;
  camera: Camera;
  /** The position of the camera's centre in the map view, in px. */
  center: Point;
}

export function PreviewMapMarker({
  marker,
  camera,
  center,
}: PreviewMapMarkerProps) {
  const {coordinates, label, children, onPress, onDragEnd} = marker;
  const [lat, lng] = useTween([coordinates.lat, coordinates.lng]);
  const offset = convertToOffset(onDragEnd ? coordinates : {lat, lng}, camera);
  const addOffset = ({x, y}: Point): Point => ({
    x: offset.x + x,
    y: offset.y + y,
  });
  const drag = useDrag({
    onPress: () => onPress?.(),
    onDragEnd: dragOffset =>
      onDragEnd?.(convertToCoordinates(addOffset(dragOffset), camera)),
  });
  const {x, y} = onDragEnd ? addOffset(drag.offset) : offset;
  const Tag = onPress ? 'button' : 'div';

  return (
    <Tag
      className="map-marker"
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      data-coordinates={`${coordinates.lat},${coordinates.lng}`}
      style={{left: center.x + x, top: center.y + y}}
      {...drag.handlers}>
      {children}
    </Tag>
  );
}
