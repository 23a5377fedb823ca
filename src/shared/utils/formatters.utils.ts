import type {Language} from '../../i18n';
import {createDateFormatters} from './dateFormat.utils';
import {formatMoney, formatPriceInput, getCurrencySymbol} from './money.utils';
import {formatDistance, formatNumber} from './number.utils';
import {formatPhone, parsePhone} from './phone.utils';
import {parsePrice} from './priceParser.utils';
import {formatTime, formatTimeRange} from './timeFormat.utils';

interface FormatConfig {
  currency: string;
  currencyExponent: number;
  currentDate: string;
  phoneRegion: string;
}

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(
  language: Language,
  {currency, currencyExponent, currentDate, phoneRegion: region}: FormatConfig,
) {
  const locale = `${language}-${region}`;
  const moneyFormat = {locale, currency, currencyExponent};

  return {
    ...createDateFormatters(language, currentDate),
    formatTime: (timeOrTimestamp: string) =>
      formatTime(timeOrTimestamp, language),
    formatTimeRange: (startTime: string, endTime: string) =>
      formatTimeRange(startTime, endTime, language),
    currencySymbol: getCurrencySymbol(moneyFormat),
    formatMoney: (amount: number) => formatMoney(amount, moneyFormat),
    formatPriceInput: (amount: number) => formatPriceInput(amount, moneyFormat),
    parsePrice: (text: string) => parsePrice(text, moneyFormat),
    formatNumber: (value: number, options?: Intl.NumberFormatOptions) =>
      formatNumber(value, locale, options),
    formatDistance: (distanceMeters: number) =>
      formatDistance(distanceMeters, locale, region),
    formatPhone,
    parsePhone: (text: string) => parsePhone(text, region),
  };
}
