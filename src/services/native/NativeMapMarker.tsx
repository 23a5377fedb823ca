import {useEffect, useRef, useState, type ComponentRef} from 'react';
import {Platform, View} from 'react-native';
import {Marker} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import type {MapMarker} from '../platform';
import {convertToCoordinates} from './coordinates.utils';

// The iOS implementation truncates the duration to whole seconds.
const MOVE_ANIMATION_MS = 1000;
const CENTER_ANCHOR = {x: 0.5, y: 0.5};

interface NativeMapMarkerProps extends MapMarker {
  zIndex: number;
}

export function NativeMapMarker({
  coordinates: {lat, lng},
  label,
  children,
  onPress,
  onDragEnd,
  zIndex,
}: NativeMapMarkerProps) {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const isDraggable = onDragEnd !== undefined;
  const isAnimated = !useReducedMotion() && !isDraggable;
  // A new coordinate prop moves the marker at once, so it follows after the animation.
  const [startCoordinate, setStartCoordinate] = useState({
    latitude: lat,
    longitude: lng,
  });
  const isMoving =
    isAnimated &&
    (startCoordinate.latitude !== lat || startCoordinate.longitude !== lng);

  useEffect(() => {
    if (!isMoving) {
      return;
    }
    const target = {latitude: lat, longitude: lng};
    markerRef.current?.animateMarkerToCoordinate(target, MOVE_ANIMATION_MS);
    const timer = setTimeout(
      () => setStartCoordinate(target),
      MOVE_ANIMATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isMoving, lat, lng]);

  useEffect(() => {
    // Google Maps displays a bitmap of the children, which a change of colour does not refresh.
    if (Platform.OS === 'android') {
      markerRef.current?.redraw();
    }
  }, [children]);

  return (
    <Marker
      ref={markerRef}
      coordinate={
        isAnimated ? startCoordinate : {latitude: lat, longitude: lng}
      }
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      draggable={isDraggable}
      onPress={() => onPress?.()}
      onDragEnd={event =>
        onDragEnd?.(convertToCoordinates(event.nativeEvent.coordinate))
      }>
      <View accessible role={onPress ? 'button' : 'img'} aria-label={label}>
        {children}
      </View>
    </Marker>
  );
}
