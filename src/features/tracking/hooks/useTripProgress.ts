import {useTranslation} from 'react-i18next';
import type {Location} from '../../../services/api';
import type {Coordinates} from '../../../services/platform';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useServerTime} from '../../../shared/hooks/useServerTime';
import {calculateDistanceMeters} from '../utils/location.utils';

const JUST_NOW_SECONDS = 10;

/** Returns the remaining distance ("2.4 km") and the age of `location` ("12 s ago"), updated each second. */
export function useTripProgress(location: Location, destination: Coordinates) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const ageMs = useServerTime(1000) - Date.parse(location.at);

  function formatAge(seconds: number): string {
    if (seconds < JUST_NOW_SECONDS) {
      return t('tracking.age.justNow');
    }
    return seconds < 60
      ? t('tracking.age.seconds', {seconds})
      : t('tracking.age.minutes', {minutes: Math.floor(seconds / 60)});
  }

  return {
    distance: formatDistance(calculateDistanceMeters(location, destination)),
    age: formatAge(Math.floor(ageMs / 1000)),
  };
}
