import {Pressable, View} from 'react-native';
import type {MapMarker, MapViewProps} from '../../src/services/platform';

/**
 * Query the map or a marker by its label, then `fireEvent.press(map, coordinates)`,
 * `fireEvent.press(marker)` or `fireEvent(marker, 'dragEnd', coordinates)`.
 */
export function FakeMapView({label, markers, style}: MapViewProps) {
  return (
    <View aria-label={label} style={style}>
      {markers.map(marker => (
        <FakeMarker key={marker.id} {...marker} />
      ))}
    </View>
  );
}

function FakeMarker({label, onPress, children}: MapMarker) {
  return (
    <Pressable role="button" aria-label={label} onPress={() => onPress?.()}>
      {children}
    </Pressable>
  );
}
