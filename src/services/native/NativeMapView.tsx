import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {type MapPressEvent} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import {calculateMapRegion, type MapViewProps} from '../platform';
import {convertToCoordinates} from './coordinates.utils';
import {NativeMapMarker} from './NativeMapMarker';

const CAMERA_ANIMATION_MS = 500;

export function NativeMapView({style, ...props}: MapViewProps) {
  const {isDark, isInteractive = true} = props;
  return (
    <View
      style={[styles.container, style]}
      pointerEvents={isInteractive ? 'auto' : 'none'}>
      {/* Android reads userInterfaceStyle only when it creates the map. */}
      <FittedMap key={isDark ? 'dark' : 'light'} {...props} />
    </View>
  );
}

function FittedMap({
  label,
  fitCoordinates,
  insets,
  markers,
  isDark,
  onPress,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const durationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const region = calculateMapRegion(fitCoordinates);
  const [initialRegion] = useState(region);
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;

  useEffect(() => {
    // Google Maps throws when it fits a region into a view of size 0.
    if (isReady && hasSize) {
      mapRef.current?.animateToRegion(
        {latitude, longitude, latitudeDelta, longitudeDelta},
        durationMs,
      );
    }
  }, [
    isReady,
    hasSize,
    latitude,
    longitude,
    latitudeDelta,
    longitudeDelta,
    durationMs,
  ]);

  const handlePress = ({nativeEvent}: MapPressEvent) => {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(convertToCoordinates(nativeEvent.coordinate));
    }
  };

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={{top: 0, bottom: 0, left: 0, right: 0, ...insets}}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onLayout={event => setHasSize(event.nativeEvent.layout.height > 0)}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      // Google Maps reports a tap on a labelled building here instead of in onPress.
      onPoiClick={event =>
        onPress?.(convertToCoordinates(event.nativeEvent.coordinate))
      }>
      {markers.map((marker, index) => (
        <NativeMapMarker key={marker.id} zIndex={index} {...marker} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
});
