import {parsePrice} from '../../../src/shared/utils/priceParser.utils';

const MONEY_FORMATS = {
  INR: {locale: 'en-IN', currency: 'INR', currencyExponent: 2},
  EUR: {locale: 'fr-FR', currency: 'EUR', currencyExponent: 2},
  ARS: {locale: 'es-AR', currency: 'ARS', currencyExponent: 2},
  JPY: {locale: 'en-JP', currency: 'JPY', currencyExponent: 0},
  KWD: {locale: 'en-KW', currency: 'KWD', currencyExponent: 3},
};

describe('parsePrice', () => {
  it.each([
    ['2,500.00', 'INR', 250000],
    ['19.99', 'INR', 1999],
    ['19,99', 'INR', 1999],
    ['1,200', 'INR', 120000],
    [' ₹1,84,300 ', 'INR', 18430000],
    ['500 inr', 'INR', 50000],
    ['0', 'INR', 0],
    ['.5', 'INR', 50],
    ['5.', 'INR', 500],
    ['५००', 'INR', 50000],
    ['19,99', 'EUR', 1999],
    ['19.99', 'EUR', 1999],
    ['2\u202f500,50\u00a0€', 'EUR', 250050],
    ['1.200', 'ARS', 120000],
    ['1.234.567,89', 'ARS', 123456789],
    ['８，０００', 'JPY', 8000],
    ['8000.00', 'JPY', 8000],
    ['1.250', 'KWD', 1250],
    ['١٢٫٥', 'KWD', 12500],
  ])('reads "%s" in %s as %i minor units', (text, currency, expectedAmount) => {
    expect(parsePrice(text, MONEY_FORMATS[currency])).toEqual({
      amount: expectedAmount,
    });
  });

  it.each([
    ['1.200', 'INR'],
    ['1,200', 'EUR'],
    ['1,250', 'KWD'],
  ])('reports "%s" in %s as ambiguous', (text, currency) => {
    expect(parsePrice(text, MONEY_FORMATS[currency])).toEqual({
      error: 'ambiguous',
    });
  });

  it.each([
    ['0.125', 'INR'],
    ['80.5', 'JPY'],
  ])('reports too many decimals for "%s" in %s', (text, currency) => {
    expect(parsePrice(text, MONEY_FORMATS[currency])).toEqual({
      error: 'tooManyDecimals',
    });
  });

  it.each([
    '',
    '.',
    'free',
    '-5',
    '1e3',
    '$5',
    '19 99',
    '1,2,3',
    '1,200,50',
    '99999999999999999999',
  ])('reports "%s" as invalid', text => {
    expect(parsePrice(text, MONEY_FORMATS.INR)).toEqual({error: 'invalid'});
  });
});
