import {useTranslation} from 'react-i18next';
import type {Location} from '../../../services/api';
import {useServerTime} from '../../../shared/hooks/useServerTime';

const JUST_NOW_SECONDS = 10;

/** Returns the age of `location` as text that updates each second: "12 s ago". */
export function useLocationAge({at}: Location): string {
  const {t} = useTranslation();
  const seconds = Math.floor((useServerTime(1000) - Date.parse(at)) / 1000);

  if (seconds < JUST_NOW_SECONDS) {
    return t('tracking.age.justNow');
  }
  return seconds < 60
    ? t('tracking.age.seconds', {seconds})
    : t('tracking.age.minutes', {minutes: Math.floor(seconds / 60)});
}
