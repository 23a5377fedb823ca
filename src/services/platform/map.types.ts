import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Coordinates} from './common.types';

export interface MapMarker {
  id: string;
  /** A change moves the marker with an animation, unless it is draggable. */
  coordinates: Coordinates;
  /** The accessibility label. */
  label: string;
  /** A view of fixed size, centred on `coordinates`. */
  children: ReactNode;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinates: Coordinates) => void;
}

export interface MapViewProps {
  /** The accessibility label. */
  label: string;
  /**
   * The camera fits these coordinates, on mount and whenever their values change.
   * A single one is displayed at street level; none displays the world.
   */
  fitCoordinates: Coordinates[];
  /** The heights that overlays cover at the map's edges. */
  insets?: {top: number; bottom: number};
  /** Later markers are drawn above earlier ones. */
  markers: MapMarker[];
  isDark: boolean;
  /** Defaults to true. With false, touches pass to the parent view. */
  isInteractive?: boolean;
  onPress?: (coordinates: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}
