import {getCurrencySymbol, type MoneyFormat} from './money.utils';
import {formatNumber} from './number.utils';

// Arabic-Indic, Persian and Devanagari digits, which localized keypads produce.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966];
// Plain digits, or groups with one separator: 1,234,567 or the Indian 12,34,567.
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([., '’])(\d{2,3}\2)*\d{3})$/;
// 1,200 or 1.200: either a thousands separator or three decimals.
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

type ParsedPrice =
  {amount: number} | {error: 'invalid' | 'ambiguous' | 'tooManyDecimals'};

function normalizeDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9,
  );
  return zero ? String(codePoint - zero) : character;
}

function normalizePrice(text: string, moneyFormat: MoneyFormat): string {
  return text
    .replace(getCurrencySymbol(moneyFormat), '')
    .normalize('NFKC')
    .toUpperCase()
    .replace(moneyFormat.currency, '')
    .replace('٫', '.')
    .replace(/\D/g, normalizeDigit)
    .trim();
}

function convertToMinorUnits(
  integerText: string,
  fractionText: string,
  currencyExponent: number,
): ParsedPrice {
  const fraction = fractionText.replace(/0+$/, '');
  if (fraction.length > currencyExponent) {
    return {error: 'tooManyDecimals'};
  }
  const amount = Number(
    integerText.replace(/\D/g, '') + fraction.padEnd(currencyExponent, '0'),
  );
  return Number.isSafeInteger(amount) ? {amount} : {error: 'invalid'};
}

/** Accepts a reading only when the locale and the currency's exponent both support it. */
function parseSingleGroup(
  text: string,
  separator: string,
  {locale, currencyExponent}: MoneyFormat,
): ParsedPrice {
  const [groupSeparator, decimalSeparator] = formatNumber(
    12345.6,
    locale,
  ).replace(/\d/g, '');
  const allowsThreeDecimals = currencyExponent >= 3;
  if (separator === groupSeparator && !allowsThreeDecimals) {
    return convertToMinorUnits(text, '', currencyExponent);
  }
  if (separator === decimalSeparator && allowsThreeDecimals) {
    const [integerText, fractionText] = text.split(separator);
    return convertToMinorUnits(integerText, fractionText, currencyExponent);
  }
  return {error: 'ambiguous'};
}

/** Parses a typed price in major units to minor units. Either `.` or `,` may mark the decimals. */
export function parsePrice(
  input: string,
  moneyFormat: MoneyFormat,
): ParsedPrice {
  const text = normalizePrice(input, moneyFormat);
  if (!/\d/.test(text)) {
    return {error: 'invalid'};
  }
  const singleGroup = SINGLE_GROUP_PATTERN.exec(text);
  if (singleGroup) {
    return parseSingleGroup(text, singleGroup[1], moneyFormat);
  }
  if (INTEGER_PATTERN.test(text)) {
    return convertToMinorUnits(text, '', moneyFormat.currencyExponent);
  }
  const decimal = /^(.*)([.,])(\d*)$/.exec(text);
  if (!decimal) {
    return {error: 'invalid'};
  }
  const [, integerText, separator, fractionText] = decimal;
  if (!INTEGER_PATTERN.test(integerText) || integerText.includes(separator)) {
    return {error: 'invalid'};
  }
  return convertToMinorUnits(
    integerText,
    fractionText,
    moneyFormat.currencyExponent,
  );
}
