import {
  formatMoney,
  formatPriceInput,
  getCurrencySymbol,
} from '../../../src/shared/utils/money.utils';

const RUPEES = {locale: 'en-IN', currency: 'INR', currencyExponent: 2};
const YEN = {locale: 'en-JP', currency: 'JPY', currencyExponent: 0};
const EUROS = {locale: 'fr-FR', currency: 'EUR', currencyExponent: 2};

describe('formatMoney', () => {
  it('omits decimals when the amount is whole', () => {
    expect(formatMoney(120000, RUPEES)).toBe('₹1,200');
  });

  it('prints every decimal when the amount has a fraction', () => {
    expect(formatMoney(1950, RUPEES)).toBe('₹19.50');
  });

  it('uses Indian grouping when the region is IN', () => {
    expect(formatMoney(18430000, RUPEES)).toBe('₹1,84,300');
  });

  it('does not scale the amount when the exponent is 0', () => {
    expect(formatMoney(19000, YEN)).toBe('¥19,000');
  });

  it('puts the symbol last when the language is French', () => {
    expect(formatMoney(1999, EUROS)).toBe('19,99\u00a0€');
  });
});

describe('formatPriceInput', () => {
  it('omits the symbol and grouping when the amount has thousands', () => {
    expect(formatPriceInput(250050, EUROS)).toBe('2500,50');
  });
});

describe('getCurrencySymbol', () => {
  it('omits the space when the symbol follows the amount', () => {
    expect(getCurrencySymbol(EUROS)).toBe('€');
  });
});
