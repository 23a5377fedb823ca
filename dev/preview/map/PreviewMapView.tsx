import {useState, type MouseEvent, type WheelEvent} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  calculateMapRegion,
  type MapViewProps,
} from '../../../src/services/platform';
import {PreviewMapMarker} from './PreviewMapMarker';
import {
  convertToCoordinates,
  fitCamera,
  moveCamera,
  type Camera,
  type Point,
  type Size,
} from './projection.utils';
import {StreetPattern} from './StreetPattern';
import {useDrag} from './useDrag';
import {useTween} from './useTween';

const MIN_ZOOM = 9;
const MAX_ZOOM = 27;
const WHEEL_PX_PER_ZOOM_LEVEL = 400;

export function PreviewMapView({style, ...props}: MapViewProps) {
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  return (
    <View
      style={[styles.container, style]}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      {size.width > 0 && size.height > 0 && (
        <MapSurface size={size} {...props} />
      )}
    </View>
  );
}

function MapSurface({
  size,
  label,
  fitCoordinates,
  insets = {top: 0, bottom: 0},
  markers,
  isDark,
  isInteractive = true,
  onPress,
}: MapViewProps & {size: Size}) {
  const visibleHeight = Math.max(1, size.height - insets.top - insets.bottom);
  const center = {x: size.width / 2, y: insets.top + visibleHeight / 2};
  const [restingCamera, setCamera] = useCamera(
    fitCamera(calculateMapRegion(fitCoordinates), {
      width: size.width,
      height: visibleHeight,
    }),
  );
  const panCamera = ({x, y}: Point) =>
    moveCamera(restingCamera, {x: -x, y: -y});

  const handlePress = (event: MouseEvent) => {
    const {left, top} = event.currentTarget.getBoundingClientRect();
    const offset = {
      x: event.clientX - left - center.x,
      y: event.clientY - top - center.y,
    };
    onPress?.(convertToCoordinates(offset, restingCamera));
  };

  const handleWheel = (event: WheelEvent) => {
    const zoom = restingCamera.zoom - event.deltaY / WHEEL_PX_PER_ZOOM_LEVEL;
    setCamera({
      ...restingCamera,
      zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom)),
    });
  };

  const drag = useDrag({
    onPress: handlePress,
    onDragEnd: offset => setCamera(panCamera(offset)),
  });
  const camera = panCamera(drag.offset);

  return (
    <div
      className={isInteractive ? 'map-surface' : 'map-surface static'}
      role="group"
      aria-label={label}
      onWheel={handleWheel}
      {...drag.handlers}>
      <StreetPattern camera={camera} center={center} isDark={isDark} />
      {markers.map(marker => (
        <PreviewMapMarker
          key={marker.id}
          marker={marker}
          camera={camera}
          center={center}
        />
      ))}
    </div>
  );
}

/** Follows `fitted`. A camera that the user sets applies until `fitted` changes. */
function useCamera(fitted: Camera): [Camera, (camera: Camera) => void] {
  const [x, y, zoom] = useTween([fitted.x, fitted.y, fitted.zoom]);
  const [override, setOverride] = useState<{fitKey: string; camera: Camera}>();
  const fitKey = JSON.stringify(fitted);
  return [
    override?.fitKey === fitKey ? override.camera : {x, y, zoom},
    camera => setOverride({fitKey, camera}),
  ];
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
});
