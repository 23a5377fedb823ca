import {formatNumber} from './number.utils';

export interface MoneyFormat {
  locale: string;
  currency: string;
  currencyExponent: number;
}

function formatMajorUnits(
  amount: number,
  {locale, currencyExponent}: MoneyFormat,
  options?: Intl.NumberFormatOptions,
): string {
  const majorUnits = amount / 10 ** currencyExponent;
  const digitCount = Number.isInteger(majorUnits) ? 0 : currencyExponent;
  return formatNumber(majorUnits, locale, {
    ...options,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}

/** Formats `amount` in minor units, with decimals only when it has some. */
export function formatMoney(amount: number, moneyFormat: MoneyFormat): string {
  return formatMajorUnits(amount, moneyFormat, {
    style: 'currency',
    currency: moneyFormat.currency,
    currencyDisplay: 'narrowSymbol',
  });
}

/** Formats `amount` in minor units as editable text that `parsePrice` reads back. */
export function formatPriceInput(
  amount: number,
  moneyFormat: MoneyFormat,
): string {
  return formatMajorUnits(amount, moneyFormat, {useGrouping: false});
}

// Hermes on iOS has no Intl.NumberFormat.formatToParts.
export function getCurrencySymbol(moneyFormat: MoneyFormat): string {
  return formatMoney(0, moneyFormat).replace('0', '').trim();
}
