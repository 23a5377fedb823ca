import {useTranslation} from 'react-i18next';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {
  usePlatformServices,
  type Coordinates,
  type MapMarker,
} from '../../../services/platform';
import {MapPin} from '../../../shared/components';
import {radius, useTheme} from '../../../theme';
import {useTripCamera} from '../hooks/useTripCamera';

const SCREEN_HEIGHT_FRACTION = 0.47;
const MAX_HEIGHT = 420;
/** The panel below overlaps the map by its corner radius. */
const MAP_INSETS = {top: 0, bottom: radius.sheet};

interface TripMapProps {
  destination: Coordinates;
  destinationLabel: string;
  position: Coordinates | null;
}

export function TripMap({
  destination,
  destinationLabel,
  position,
}: TripMapProps) {
  const {t} = useTranslation();
  const {MapView} = usePlatformServices();
  const {isDark} = useTheme();
  const {height} = useSafeAreaFrame();
  const fitCoordinates = useTripCamera(destination, position);

  const markers: MapMarker[] = [
    {
      id: 'destination',
      coordinates: destination,
      label: destinationLabel,
      children: <MapPin icon="home" tone="header" />,
    },
  ];
  if (position) {
    markers.push({
      id: 'engineer',
      coordinates: position,
      label: t('tracking.trip.engineerPosition'),
      children: <MapPin icon="car" />,
    });
  }

  return (
    <MapView
      label={t('tracking.trip.map')}
      fitCoordinates={fitCoordinates}
      insets={MAP_INSETS}
      markers={markers}
      isDark={isDark}
      isInteractive={false}
      style={{
        height: Math.round(height * SCREEN_HEIGHT_FRACTION),
        maxHeight: MAX_HEIGHT,
      }}
    />
  );
}
