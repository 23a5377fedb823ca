import {NO_BREAK_SPACE} from './text.utils';

const METERS_PER_KILOMETER = 1000;
const METERS_PER_MILE = 1609.344;
const MILE_REGIONS = ['GB', 'US'];

// Constructing an Intl.NumberFormat is slow on Hermes, and lists format a value per row.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(
  value: number,
  locale: string,
  options: Intl.NumberFormatOptions = {},
): string {
  const cacheKey = JSON.stringify([locale, options]);
  const numberFormat =
    numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(value);
}

export function formatDistance(
  distanceMeters: number,
  locale: string,
  region: string,
): string {
  const oneDecimal = {minimumFractionDigits: 1, maximumFractionDigits: 1};
  if (MILE_REGIONS.includes(region)) {
    return `${formatNumber(distanceMeters / METERS_PER_MILE, locale, oneDecimal)}${NO_BREAK_SPACE}mi`;
  }
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  if (roundedMeters < METERS_PER_KILOMETER) {
    return `${roundedMeters}${NO_BREAK_SPACE}m`;
  }
  return `${formatNumber(distanceMeters / METERS_PER_KILOMETER, locale, oneDecimal)}${NO_BREAK_SPACE}km`;
}
