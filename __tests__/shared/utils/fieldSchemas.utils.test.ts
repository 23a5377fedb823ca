import {i18n} from '../../../src/i18n';
import {createFieldSchemas} from '../../../src/shared/utils/fieldSchemas.utils';
import {createFormatters} from '../../../src/shared/utils/formatters.utils';

const fields = createFieldSchemas(
  i18n.t,
  createFormatters('en', {
    currency: 'INR',
    currencyExponent: 2,
    currentDate: '2027-04-12',
    phoneRegion: 'IN',
  }),
);

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe('text schemas', () => {
  it('rejects required text when it is only whitespace', () => {
    expect(getErrorMessage(fields.requiredText({max: 5}), '  ')).toBe(
      'Fill in this field',
    );
  });

  it('accepts text when its trimmed code points equal max', () => {
    expect(fields.requiredText({max: 2}).parse(' 🥵🥵 ')).toBe('🥵🥵');
  });

  it('names max when the text is longer', () => {
    expect(getErrorMessage(fields.requiredText({max: 2}), 'abc')).toBe(
      'Use at most 2 characters',
    );
  });

  it('names min when the text is shorter', () => {
    expect(
      getErrorMessage(fields.requiredText({min: 10, max: 20}), 'Noisy'),
    ).toBe('Use at least 10 characters');
  });

  it('outputs null when optional text is blank', () => {
    expect(fields.optionalText({max: 5}).parse(' ')).toBeNull();
  });
});

describe('phone schemas', () => {
  it('outputs E.164 when the number is national', () => {
    expect(fields.phone().parse('98450 12345')).toBe('+919845012345');
  });

  it('outputs null when an optional number is blank', () => {
    expect(fields.optionalPhone().parse('')).toBeNull();
  });

  it('rejects an optional number when it is incomplete', () => {
    expect(getErrorMessage(fields.optionalPhone(), '98450')).toMatch(
      'Enter a valid phone number',
    );
  });
});

describe('price schema', () => {
  const schema = fields.price({min: 100, max: 500000});

  it('outputs minor units when the text is a valid price', () => {
    expect(schema.parse('2,500.00')).toBe(250000);
  });

  it.each([
    [
      '1.200',
      '1.200 could mean thousands or decimals. Type 1200, or use fewer decimals.',
    ],
    ['0.99', 'Enter ₹1 or more'],
    ['5000.01', 'Enter ₹5,000 or less'],
  ])('rejects "%s" with "%s"', (text, expectedMessage) => {
    expect(getErrorMessage(schema, text)).toBe(expectedMessage);
  });
});
