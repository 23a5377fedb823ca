import {useTranslation} from 'react-i18next';
import type {Location} from '../../../services/api';
import type {Coordinates} from '../../../services/platform';
import {Text} from '../../../shared/components';
import {useTripProgress} from '../hooks/useTripProgress';

interface TripDistanceTextProps {
  location: Location;
  destination: Coordinates;
}

export function TripDistanceText({
  location,
  destination,
}: TripDistanceTextProps) {
  const {t} = useTranslation();
  const progress = useTripProgress(location, destination);

  return <Text variant="caption">{t('tracking.trip.distance', progress)}</Text>;
}
