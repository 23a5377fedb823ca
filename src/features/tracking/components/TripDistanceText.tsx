import {useTranslation} from 'react-i18next';
import type {Location} from '../../../services/api';
import type {Coordinates} from '../../../services/platform';
import {Text} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useLocationAge} from '../hooks/useLocationAge';
import {calculateDistanceMeters} from '../utils/location.utils';

interface TripDistanceTextProps {
  location: Location;
  destination: Coordinates;
}

export function TripDistanceText({
  location,
  destination,
}: TripDistanceTextProps) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const age = useLocationAge(location);
  const distance = formatDistance(
    calculateDistanceMeters(location, destination),
  );

  return (
    <Text variant="caption">
      {t('tracking.trip.distance', {distance, age})}
    </Text>
  );
}
